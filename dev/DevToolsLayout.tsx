import { millisecondsInHour } from 'date-fns/constants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { PALETTES } from '../src/constants/theme';
import { formatDateTime } from '../src/rules';
import { getNow, setClock } from './clock';
import { devTools } from './devTools';

const MIN_WIDE_WINDOW_WIDTH = 1100;

const CLOCK_STEPS = [
  { label: '30 minutes', hours: 0.5 },
  { label: '1 day', hours: 24 },
  { label: '4 weeks', hours: 24 * 28 },
];

/** In a wide window, shows the app at phone size with the tools beside it. Otherwise, only the app. */
export function DevToolsLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={[styles.fill, isWide && styles.wideLayout]}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {isWide && <ToolPanel />}
    </View>
  );
}

function ToolPanel(): ReactElement {
  const [status, setStatus] = useState('');
  const tools = [
    {
      title: 'Load the sample club',
      run: () => devTools.loadSampleClub().then(() => 'The sample club is loaded.'),
    },
    ...CLOCK_STEPS.map(({ label, hours }) => ({
      title: `Move the clock on ${label}`,
      run: () => advanceClock(hours),
    })),
    {
      title: 'Fail the next write',
      run: () => devTools.failNextWrite().then(() => 'The next write will fail.'),
    },
    { title: 'Reset the app and the clock', run: () => devTools.resetApp().then(() => '') },
  ];
  return (
    <View style={styles.panel}>
      <Text style={styles.heading}>Development tools</Text>
      {tools.map(({ title, run }) => (
        <Button
          key={title}
          title={title}
          color={PALETTES.light.primary}
          onPress={() => void run().then(setStatus)}
        />
      ))}
      <Text style={styles.status}>{status}</Text>
    </View>
  );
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
