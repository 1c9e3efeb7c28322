import {Text, type TextProps} from '@/components/Text';
import {splitByMatches} from '@/features/search/highlight';

interface HighlightedTextProps extends Pick<TextProps, 'size' | 'color'> {
  text: string;
  query: string;
}

export function HighlightedText({text, query, ...style}: HighlightedTextProps) {
  return (
    <Text {...style}>
      {splitByMatches(text, query).map((segment, segmentIndex) =>
        segment.isMatch ? (
          <Text key={segmentIndex} {...style} weight="bold">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
