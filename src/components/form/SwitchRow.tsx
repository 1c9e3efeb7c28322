import clsx from 'clsx';
import {View} from 'react-native';

import {Text} from '../Text';
import {TouchTarget} from '../TouchTarget';

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row toggles; the system switch alone is smaller than a 48 dp target. */
export function SwitchRow({
  title,
  description,
  isOn,
  onChange,
}: SwitchRowProps) {
  return (
    <TouchTarget
      role="switch"
      label={description ? `${title}. ${description}` : title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-4 py-3.5">
      <View className="flex-1">
        <Text weight="medium">{title}</Text>
        {description && (
          <Text size="label" color="text-secondary">
            {description}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full px-0.5',
          isOn ? 'items-end bg-primary' : 'items-start bg-control-border',
        )}>
        <View className="h-7 w-7 rounded-full bg-surface" />
      </View>
    </TouchTarget>
  );
}
