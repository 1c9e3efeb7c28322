import {Text, type TextProps} from './Text';

export function Heading(props: TextProps) {
  return <Text role="heading" size="subheading" weight="bold" {...props} />;
}
