import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getAt, getSetLabel } from '../../rules';
import { Row, RowLabel, TextInput } from '../kit';
import { countVisibleSets, hasTiebreak, updateSet, type ScoreForm } from './scoreForm';

interface TiebreakFieldsProps {
  form: ScoreForm;
  onChange: (form: ScoreForm) => void;
}

/** An optional field for each set that went to a tiebreak. */
export function TiebreakFields({ form, onChange }: TiebreakFieldsProps): ReactElement[] {
  return range(countVisibleSets(form))
    .filter((setIndex) => hasTiebreak(form, setIndex))
    .map((setIndex) => {
      const title = `${getSetLabel(form.format, setIndex)} tiebreak`;
      return (
        <Row key={setIndex}>
          <RowLabel title={title} description="The loser’s points, if known" />
          <TextInput
            aria-label={`${title}, loser’s points`}
            inputMode="numeric"
            maxLength={2}
            value={getAt(form.sets, setIndex).tb}
            onChangeText={(tb) => onChange(updateSet(form, setIndex, { tb }))}
            style={styles.input}
          />
        </Row>
      );
    });
}

const styles = StyleSheet.create({ input: { width: 72 } });
