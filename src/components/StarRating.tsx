import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Star, type StarFill} from './Star';

export const SCORES = [1, 2, 3, 4, 5] as const;

function getStarFill(score: number, starNumber: number): StarFill {
  const roundedScore = Math.round(score * 2) / 2;
  if (roundedScore >= starNumber) {
    return 'full';
  }
  return roundedScore > starNumber - 1 ? 'half' : 'empty';
}

export function StarRating({score, size = 16}: {score: number; size?: number}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('scoreOutOfFive', {score})}
      className="flex-row">
      {SCORES.map(starNumber => (
        <Star
          key={starNumber}
          size={size}
          fill={getStarFill(score, starNumber)}
        />
      ))}
    </View>
  );
}
