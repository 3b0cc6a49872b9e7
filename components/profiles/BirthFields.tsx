import type { ReactElement } from 'react';

import { Choices, optionsOf } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { DateFields } from '@/components/ui/pickers/DateFields';
import { PlacePicker } from '@/components/ui/pickers/PlacePicker';
import { TimeFields } from '@/components/ui/pickers/TimeFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextBox } from '@/components/ui/TextBox';
import type { BirthForm, FormCheck } from '@/lib/family/birth-form';
import { parseTypedTime } from '@/lib/input/typed-time';
import { birthFormText, profileText } from '@/lib/tamil/profiles';
import { timeEntryText } from '@/lib/tamil/time-entry';

type Props = Pick<FormCheck, 'errors' | 'asksOccurrence'> & {
  form: BirthForm;
  onChange: (change: Partial<BirthForm>) => void;
};

export function BirthFields({ form, errors, asksOccurrence, onChange }: Props): ReactElement {
  const { time } = parseTypedTime(form.time);
  // Tradition counts the small hours with the day before; the calendar does not.
  const isBeforeDawn = time !== undefined && time < '06:00';

  return (
    <>
      <Field label={birthFormText.name} error={errors.name}>
        <TextBox
          accessibilityLabel={birthFormText.name}
          autoCapitalize="words"
          invalid={errors.name !== undefined}
          value={form.name}
          onChangeText={(name) => onChange({ name })}
        />
      </Field>
      <Field label={birthFormText.gender} error={errors.gender}>
        <Choices
          label={birthFormText.gender}
          options={optionsOf(profileText.genders)}
          value={form.gender}
          onChange={(gender) => onChange({ gender })}
        />
      </Field>
      <Field label={birthFormText.date} error={errors.date}>
        <DateFields value={form.date} onChange={(date) => onChange({ date })} />
      </Field>
      <Field label={birthFormText.time} error={errors.time}>
        {form.timeKnown && (
          <TimeFields value={form.time} onChange={(typed) => onChange({ time: typed })} />
        )}
        {form.timeKnown && isBeforeDawn && (
          <Notice kind="info" message={timeEntryText.afterMidnight} />
        )}
      </Field>
      <SwitchRow
        testID="time-unknown"
        label={birthFormText.timeUnknown}
        value={!form.timeKnown}
        onChange={(isUnknown) => onChange({ timeKnown: !isUnknown })}
      />
      <Field label={birthFormText.place} error={errors.place}>
        <PlacePicker
          label={birthFormText.place}
          place={form.place}
          onPick={(place) => onChange({ place })}
        />
      </Field>
      {asksOccurrence && (
        <Field label={birthFormText.repeatedTime} error={errors.occurrence}>
          <Choices
            label={birthFormText.noOccurrence}
            options={optionsOf(birthFormText.occurrences)}
            value={form.occurrence}
            onChange={(occurrence) => onChange({ occurrence })}
          />
        </Field>
      )}
    </>
  );
}
