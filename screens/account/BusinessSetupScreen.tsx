import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { themedStyles } from '../../contexts/appearance';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { BusinessFields } from './BusinessFields';
import { businessForm, defaultsFromPhone } from './businessForm';

export function BusinessSetupScreen(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { setUpBusiness } = useSession();
  const { askAndSignOut } = useSignOut();
  const form = useForm({ resolver: zodResolver(businessForm), defaultValues: defaultsFromPhone() });
  const { submit, busy, failure } = useFormSubmit(form, setUpBusiness);
  return (
    <SafeAreaView edges={['bottom']} style={styles.frame}>
      <Page
        title={t('setup.title')}
        actions={<ActionButton small variant="quiet" label={t('signOut.action')} onPress={askAndSignOut} />}
        footer={
          <>
            <Notice tone="danger" message={failure} />
            <ActionButton label={t('setup.action')} busy={busy} onPress={submit} />
          </>
        }
      >
        <AppText color="muted">{t('setup.message')}</AppText>
        <BusinessFields control={form.control} logo={null} />
      </Page>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(palette => ({ frame: { flex: 1, backgroundColor: palette.surface } }));
