import type { ReactElement } from 'react';

import { commonText } from '@/lib/tamil/common';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  title: string;
  message: string;
  /** Why the last try failed. */
  error?: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before something is lost. */
export function ConfirmSheet(props: Props): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <Text>{props.message}</Text>
      {props.error !== undefined && <Notice kind="error" message={props.error} />}
      <Button
        testID="confirm"
        variant="danger"
        label={props.confirmLabel}
        onPress={props.onConfirm}
      />
      <Button variant="outline" label={commonText.cancel} onPress={props.onCancel} />
    </Sheet>
  );
}
