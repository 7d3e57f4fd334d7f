import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { calculator } from './en/calculator';
import { common } from './en/common';
import { customers } from './en/customers';
import { dashboard } from './en/dashboard';
import { followUps } from './en/followUps';
import { products } from './en/products';
import { projects } from './en/projects';
import { quotations } from './en/quotations';
import { reminders } from './en/reminders';
import { sync } from './en/sync';
import { team } from './en/team';

const en = { account, calculator, common, customers, dashboard, followUps, products, projects, quotations, reminders, sync, team };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Nothing here is HTML; the PDF escapes its own text.
void i18next
  .use(initReactI18next)
  .init({ lng: 'en', defaultNS: 'common', resources: { en }, initAsync: false, interpolation: { escapeValue: false } });

export { i18next };
