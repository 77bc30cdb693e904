import { compact, upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { getScoreUnits, MAX_BOX_SIZE, type PointsScheme } from '../../../rules';
import { Card, Field, Icon, RowLabel, Stepper, Touchable } from '../../kit';
import type { StepProps } from '../wizardFlow';
import { mergeLeagueOptions } from './leagueOptions';

const MAX_POINTS = 20;

interface PointsField {
  key: keyof PointsScheme;
  label: string;
  hint?: string;
}

/** The points scheme and the minimum of matches for promotion, collapsed at first. */
export function MoreOptions({ draft, updateDraft }: Omit<StepProps, 'roster'>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { points, minMatchCount } = draft.league;
  const units = getScoreUnits(draft.sport);
  const pointsFields = compact<PointsField | false>([
    { key: 'win', label: 'Win' },
    draft.matchFormat === 'timed' && { key: 'draw', label: 'Draw' },
    { key: 'loss', label: 'Loss' },
    { key: 'walkoverLoss', label: 'Walkover loss' },
    { key: 'perSet', label: `${upperFirst(units.sets)} won`, hint: 'Extra for each' },
    { key: 'perGame', label: `${upperFirst(units.games)} won`, hint: 'Extra for each' },
  ]);

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <RowLabel title="More options" description="Points, and matches needed to go up" />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <>
          <Field label="League points">
            {pointsFields.map(({ key, label, hint }) => (
              <Stepper
                key={key}
                label={label}
                hint={hint}
                value={points[key]}
                min={0}
                max={MAX_POINTS}
                onChange={(value) =>
                  updateDraft(mergeLeagueOptions({ points: { ...points, [key]: value } }))
                }
              />
            ))}
          </Field>
          <Field label="Promotion">
            <Stepper
              label="Matches to go up"
              hint={minMatchCount === 0 ? 'No minimum' : 'The fewest played'}
              value={minMatchCount}
              min={0}
              max={MAX_BOX_SIZE - 1}
              onChange={(value) => updateDraft(mergeLeagueOptions({ minMatchCount: value }))}
            />
          </Field>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
});
