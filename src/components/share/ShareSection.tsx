import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useToasts } from '../../contexts/ToastContext';
import { ListCard, ListRow, Section } from '../kit';
import { useShareText } from './useShareText';

export interface ShareSectionProps {
  /** One row per text. A text is built only when its row is tapped. */
  texts: { title: string; description: string; buildText: () => string }[];
  /** `name` completes "Print …", as in "the draw sheet". */
  printout?: { name: string; buildHtml: () => string };
}

/** The rows that share an event as text, print it or save it as a PDF. */
export function ShareSection({ texts, printout }: ShareSectionProps): ReactElement {
  const { printer } = useServices();
  const { showError } = useToasts();
  const shareText = useShareText();

  return (
    <Section title="Tell the players" icon="megaphone">
      <ListCard>
        {texts.map(({ title, description, buildText }) => (
          <ListRow
            key={title}
            icon="share-outline"
            title={title}
            description={description}
            onPress={() => shareText(buildText())}
          />
        ))}
        {printout && (
          <ListRow
            icon="print-outline"
            title={`Print ${printout.name}`}
            description="A4, for the clubhouse wall"
            onPress={() =>
              printer
                .printHtml(printout.buildHtml())
                .catch(() => showError('Printing would not start. Try saving a PDF instead.'))
            }
          />
        )}
        {printout && (
          <ListRow
            icon="document-outline"
            title="Save as PDF"
            description="To send or to print elsewhere"
            onPress={() =>
              printer
                .sharePdf(printout.buildHtml(), `Save ${printout.name}`)
                .catch(() => showError('The PDF could not be made. Check there is free space.'))
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
