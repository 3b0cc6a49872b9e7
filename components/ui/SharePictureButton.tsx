import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { sharePictureOf } from '@/lib/device/share-picture';
import { appName, commonText } from '@/lib/tamil/common';

import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import { useGuardedTask } from './use-guarded-task';

const PICTURE_WIDTH = 440;

/** Draws its children off screen, always light and at one width, and shares them as a PNG. */
export function SharePictureButton({
  fileName,
  children,
}: PropsWithChildren<{ fileName: string }>): ReactElement {
  const picture = useRef<View>(null);
  const { status, run } = useGuardedTask();
  const isSharing = status === 'running';

  return (
    <View className="gap-3">
      <Button
        testID="share-picture"
        icon="share-social-outline"
        label={isSharing ? commonText.loading : commonText.share}
        onPress={() => run(() => sharePictureOf(picture, fileName))}
      />
      {status === 'failed' && <Notice kind="error" message={commonText.shareFailed} />}
      {isSharing && (
        <View
          ref={picture}
          aria-hidden
          collapsable={false}
          style={{
            position: 'absolute',
            bottom: 0,
            left: -10 * PICTURE_WIDTH,
            width: PICTURE_WIDTH,
          }}
        >
          <ThemeScope theme="light" className="gap-3 bg-page p-4">
            {children}
            <Text size="caption" colour="quiet" className="text-center">
              {appName}
            </Text>
          </ThemeScope>
        </View>
      )}
    </View>
  );
}
