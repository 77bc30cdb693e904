import type { ReactElement } from 'react';

import { useCommand } from '../../hooks/useCommand';
import { addRound, canGenerateAhead, generateRounds, type Social } from '../../rules';
import { Button, Row } from '../kit';

export function MoreRoundsButtons({ social }: { social: Social }): ReactElement {
  const runCommand = useCommand(social);
  return (
    <Row wrap>
      {canGenerateAhead(social) && (
        <Button
          fill
          showsProgress
          variant="secondary"
          icon="layers-outline"
          label="Generate all rounds"
          onPress={() => runCommand(generateRounds, {})}
        />
      )}
      <Button
        fill
        showsProgress
        variant="secondary"
        icon="add"
        label="One more round"
        onPress={() => runCommand(addRound, undefined)}
      />
    </Row>
  );
}
