import {View} from 'react-native';

import {Text} from '../Text';

interface FieldLabelProps {
  label: string;
  hint?: string;
}

export function FieldLabel({label, hint}: FieldLabelProps) {
  return (
    <View>
      <Text weight="semibold">{label}</Text>
      {hint && (
        <Text size="label" color="text-secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
