import { mapValues, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { getMeasureNames, type RankBy, type Sport } from '../../rules';
import { ChoiceField, toOptions } from '../kit';

interface RankByFieldProps {
  sport: Sport;
  value: RankBy;
  onChange: (rankBy: RankBy) => void;
}

export function RankByField({ sport, ...props }: RankByFieldProps): ReactElement {
  const options = toOptions(mapValues(getMeasureNames(sport), upperFirst));
  return <ChoiceField label="Rank by" options={options} {...props} />;
}
