import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LONG_EDGES, MAX_DEFAULT_SPACING } from '@/collage/settings';
import { Segments } from '@/components/choices/Segments';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { SETUP_PARTS } from '@/components/pickers/SetupPicker';
import { ThemePicker } from '@/components/pickers/ThemePicker';
import { Row, RowGroup } from '@/components/Row';
import { Section } from '@/components/Section';
import { Slider } from '@/components/Slider';
import { APP_VERSION } from '@/constants/version';
import { useRuntime, useSettings } from '@/context/runtime';
import { t } from '@/i18n';
import { pixelsLabel } from '@/i18n/labels';

import { DefaultRow } from './DefaultRow';
import { SwitchRow } from './SwitchRow';
import { deleteAllDrafts } from '../flows/deleteAll';

const SIZES = LONG_EDGES.map((value) => ({ value, title: pixelsLabel(value) }));

export function SettingsList({ onRetake }: { onRetake(): void }): ReactElement {
  const runtime = useRuntime();
  const { settings, change } = useSettings((state) => state);
  return (
    <Page>
      <Section title={t('settings.appearance')}>
        <RowGroup>
          <View style={styles.inset}>
            <ThemePicker value={settings.theme} onChange={(theme) => void change({ theme })} />
          </View>
          <SwitchRow
            icon="eye"
            title={t('settings.highContrast')}
            value={settings.highContrast}
            onChange={(highContrast) => void change({ highContrast })}
          />
        </RowGroup>
      </Section>

      <Section title={t('settings.newCollages')}>
        <RowGroup>
          {SETUP_PARTS.map((part) => (
            <DefaultRow key={part} part={part} />
          ))}
          <Row icon="columns" title={t('setup.spacing')}>
            <Slider
              label={t('setup.spacing')}
              format={pixelsLabel}
              min={0}
              max={MAX_DEFAULT_SPACING}
              value={settings.spacingPx}
              onChange={(spacingPx) => void change({ spacingPx })}
            />
          </Row>
          <Row icon="help-circle" title={t('settings.retake')} onPress={onRetake}>
            <Icon name="chevron-right" tone="muted" />
          </Row>
        </RowGroup>
      </Section>

      <Section title={t('settings.longEdge')}>
        <RowGroup>
          <View style={styles.inset}>
            <Segments
              label={t('settings.longEdge')}
              options={SIZES}
              value={settings.exportLongEdge}
              onChange={(exportLongEdge) => void change({ exportLongEdge })}
            />
          </View>
        </RowGroup>
      </Section>

      <Section title={t('settings.data')}>
        <RowGroup>
          <Row
            icon="shield"
            title={t('settings.privacy')}
            detail={t('settings.about', { version: APP_VERSION })}
          />
          <Row
            danger
            icon="trash-2"
            title={t('settings.deleteAll')}
            onPress={() => void deleteAllDrafts(runtime)}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  inset: { padding: 12 },
});
