import { recordBoxResult, recordResult, recordSocialResult } from '../../src/rules';
import { COMMAND_CASES } from '../support/commandCases';
import { getTimeOfDay } from '../support/time';
import { runCommand } from '../support/tournaments';

test.each(Object.entries({ recordResult, recordSocialResult, recordBoxResult }))(
  '%s changes nothing when the same score is saved again',
  (commandName, command) => {
    const [event, input] = COMMAND_CASES[commandName]();
    const scoredEvent = runCommand(event, command, input);
    expect(runCommand(scoredEvent, command, input, getTimeOfDay('10:05'))).toEqual(scoredEvent);
  },
);
