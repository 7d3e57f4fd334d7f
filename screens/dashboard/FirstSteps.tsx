import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { Panel } from '../../components/Panel';
import { isOwner } from '../../domain/access';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';

/** Each prompt stays until its first record exists. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { open } = useAppNavigation();
  const needsProduct = useLocalRecords(({ me, products }) => isOwner(me) && !products.size);
  const needsCustomer = useLocalRecords(({ customers }) => !customers.size);
  if (!needsProduct && !needsCustomer) return null;
  return (
    <Panel flush>
      {needsProduct && (
        <MenuRow icon="grid-view" title={t('addProduct')} subtitle={t('addProductWhy')} onPress={() => open('ProductForm')} />
      )}
      {needsCustomer && (
        <MenuRow icon="person-add" title={t('addCustomer')} subtitle={t('addCustomerWhy')} onPress={() => open('CustomerForm')} />
      )}
    </Panel>
  );
}
