import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Card, Screen, Text } from '@pinecap/mobile/shared/ui';

function ArticleScreen({ articleName }: { articleName: 'privacy' | 'terms' | 'credits' }) {
  const { t } = useTranslation('about');
  const { title, sections } = t(articleName, { returnObjects: true });
  return (
    <Screen title={title}>
      {sections.map(({ heading, text }) => (
        <Card key={heading}>
          <Text role="heading" variant="label">
            {heading}
          </Text>
          <Text variant="bodySmall">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}

export function PrivacyScreen() {
  return <ArticleScreen articleName="privacy" />;
}

export function TermsScreen() {
  return <ArticleScreen articleName="terms" />;
}

export function CreditsScreen() {
  return <ArticleScreen articleName="credits" />;
}
