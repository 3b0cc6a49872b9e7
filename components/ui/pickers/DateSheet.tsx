import { useState, type ReactElement } from 'react';

import { parseTypedDate, typedDateOf, type DateRange } from '@/lib/input/typed-date';
import { dateEntryText } from '@/lib/tamil/date-entry';

import { Button } from '../Button';
import { Field } from '../Field';
import { Sheet } from '../Sheet';
import { DateFields } from './DateFields';

type Props = {
  date: string;
  range: DateRange;
  onPick: (date: string) => void;
  onClose: () => void;
};

export function DateSheet({ date, range, onPick, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState(() => typedDateOf(date));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsed = parseTypedDate(typed, range);

  const submit = (): void => {
    if (parsed.date === undefined) return setWasSubmitted(true);
    onPick(parsed.date);
    onClose();
  };

  return (
    <Sheet title={dateEntryText.change} onClose={onClose}>
      <Field error={wasSubmitted ? parsed.error : undefined}>
        <DateFields value={typed} onChange={setTyped} />
      </Field>
      <Button variant="confirm" label={dateEntryText.show} onPress={submit} />
    </Sheet>
  );
}
