import { millisecondsInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { Button, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { PALETTES } from '../src/constants/theme';
import { formatDateTime } from '../src/rules';
import { getNow, setClock } from './clock';
import type { devTools } from './devTools';

export const MIN_WIDE_WINDOW_WIDTH = 1100;

interface Tool {
  title: string;
  /** Resolves to the status to show. */
  runTool: (appTools: typeof devTools) => Promise<string>;
}

const TOOLS: Tool[] = [
  {
    title: 'Load the sample club',
    runTool: (appTools) => appTools.loadSampleClub().then(() => 'The sample club is loaded.'),
  },
  { title: 'Move the clock on 30 minutes', runTool: () => advanceClock(0.5) },
  { title: 'Move the clock on 1 day', runTool: () => advanceClock(24) },
  { title: 'Move the clock on 4 weeks', runTool: () => advanceClock(24 * 28) },
  {
    title: 'Fail the next write',
    runTool: (appTools) => appTools.failNextWrite().then(() => 'The next write will fail.'),
  },
  {
    title: 'Reset the app and the clock',
    runTool: (appTools) => appTools.resetApp().then(() => 'The app is empty again.'),
  },
];

/** The app in a phone-sized frame, which gives it a phone's window dimensions, beside the tools. */
export function DevToolsLayout(): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isWide && styles.wideLayout]}>
      <View style={isWide ? styles.phone : styles.fill}>
        <iframe title="Drawsheet" src={location.href} style={{ flex: 1, border: 0 }} />
      </View>
      {isWide && <ToolPanel />}
    </View>
  );
}

function ToolPanel(): ReactElement {
  const [status, setStatus] = useState('');
  return (
    <View style={styles.panel}>
      <Text style={styles.heading}>Development tools</Text>
      {TOOLS.map(({ title, runTool }) => (
        <Button
          key={title}
          title={title}
          color={PALETTES.light.primary}
          onPress={() => void runTool(getFrameTools()).catch(String).then(setStatus)}
        />
      ))}
      <Text style={styles.status}>{status}</Text>
    </View>
  );
}

/** The database is open in the frame, so the tools must run there. */
function getFrameTools(): typeof devTools {
  return (window.frames[0] as Window & { devTools: typeof devTools }).devTools;
}

async function advanceClock(hours: number): Promise<string> {
  setClock(getNow() + hours * millisecondsInHour);
  return `It is now ${formatDateTime(getNow())}.`;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 16,
    backgroundColor: '#26332D',
  },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  panel: { width: 280, gap: 12 },
  heading: { color: 'white', fontSize: 18, fontWeight: 'bold' },
  status: { color: 'white', minHeight: 40 },
});
