import type { ReactElement } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';

import { Text } from './Text';
import { usePalette } from './ThemeScope';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
};

/** A system switch is smaller than a thumb, so its label moves it too. */
export function SwitchRow({ label, detail, value, onChange, testID }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-12 flex-1 justify-center active:opacity-70"
      >
        <Text strong>{label}</Text>
        {detail !== undefined && (
          <Text size="caption" colour="quiet">
            {detail}
          </Text>
        )}
      </Pressable>
      <Switch
        testID={testID}
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: palette.outline, true: palette.accent }}
        ios_backgroundColor={palette.outline}
        thumbColor={value ? palette['on-accent'] : palette['on-hero']}
        {...Platform.select({
          web: { activeThumbColor: palette['on-accent'], style: { height: 30 } },
        })}
      />
    </View>
  );
}
