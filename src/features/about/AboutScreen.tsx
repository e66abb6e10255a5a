import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const PRIVACY_TOPICS = ['local', 'translation', 'usage'] as const;
// prettier-ignore
const CREDITS = [
  'course', 'voices', 'cedict', 'cns', 'jieba', 'opencc', 'pinyinPro', 'tesseract', 'font', 'icons',
] as const;

type Topic = (typeof PRIVACY_TOPICS | typeof CREDITS)[number];

function TopicCard({ title, topics }: { title: string; topics: readonly Topic[] }) {
  return (
    <Card title={title}>
      {topics.map((topic) => (
        <Column key={topic}>
          <Text>{t(`about.topics.${topic}.name`)}</Text>
          <Text preset="small" color="muted">
            {t(`about.topics.${topic}.text`)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function AboutScreen() {
  return (
    <Screen isScrollViewFocusable title={t('about.title')} onBack={navigateBack}>
      <TopicCard title={t('about.privacy')} topics={PRIVACY_TOPICS} />
      <TopicCard title={t('about.credits')} topics={CREDITS} />
    </Screen>
  );
}
