import { sql, type Kysely } from 'kysely';

const ID = 'id KEY primary key';
const STORED = `${ID}, "businessId" KEY not null references businesses, stamp bigint not null`;
const HELD = `${STORED}, "holderId" KEY not null`;
const OF_CUSTOMER = `${HELD}, "customerId" KEY not null references customers on delete cascade, "createdAt" KEY not null, status KEY not null`;
// Last in each row, so that reading the other columns never walks through it.
const DOC = 'doc text not null';

const TABLES = {
  serverFacts: 'name KEY primary key, value text not null',
  businesses: `${ID}, clock bigint not null, "accountStamp" bigint not null, ${DOC}`,
  users: `${ID}, "businessId" KEY references businesses, stamp bigint not null, email KEY not null unique, name text not null,
    role KEY not null, active integer not null, "pushToken" text, "passwordHash" text not null,
    "roleChanges" integer not null default 0, "createdAt" KEY not null, "updatedAt" KEY not null`,
  signIns: `${ID}, "userId" KEY not null references users, "tokenHash" KEY not null unique, "expiresAt" KEY not null`,
  passwordAttempts: 'email KEY, address KEY, attempts integer not null, "expiresAt" KEY not null, primary key (email, address)',
  links: `${ID}, "businessId" KEY references businesses, stamp bigint not null, "tokenHash" KEY not null unique,
    "userId" KEY references users, email KEY, role KEY not null, status KEY not null, "createdBy" KEY references users,
    "createdAt" KEY not null, "expiresAt" KEY not null`,
  receipts: '"keyHash" KEY primary key, request text not null, "customerId" KEY, answer text not null',
  images: `${ID}, "uploadedBy" KEY not null references users, small BYTES not null, "full" BYTES not null`,
  products: `${STORED}, "sortName" KEY not null, active integer not null, ${DOC}`,
  customers: `${HELD} references users, "phoneE164" KEY not null, "searchText" KEY not null, archived integer not null,
    "openInquiry" integer not null, "hasNextStep" integer not null default 0, ${DOC}, unique ("businessId", "phoneE164")`,
  projects: `${OF_CUSTOMER}, ${DOC}`,
  quotations: `${OF_CUSTOMER}, "projectId" KEY, "validUntil" KEY not null, "createdBy" KEY not null references users,
    "acceptedAt" KEY, "totalMinor" bigint not null, "firstSentAt" KEY, "statusBefore" KEY, ${DOC}`,
  quotedProducts: `"quotationId" KEY references quotations on delete cascade, "productId" KEY references products,
    primary key ("quotationId", "productId")`,
  followUps: `${OF_CUSTOMER}, "quotationId" KEY, "previousId" KEY, "assignedUserId" KEY not null references users,
    "dueAt" KEY not null, "completedAt" KEY, result KEY, logged integer not null, "movedLate" integer not null default 0,
    withdrawn integer not null default 0, ${DOC}`,
  contacts: `"customerId" KEY references customers on delete cascade, "completedAt" KEY, stamp bigint, "followUpId" KEY,
    result KEY, outcome text, primary key ("customerId", "completedAt", stamp, "followUpId")`,
  activities: `${STORED}, "customerId" KEY, "userId" KEY not null, entity KEY not null, "entityId" KEY not null, action KEY not null, ${DOC}`,
  removals: '"businessId" KEY, kind KEY, id KEY, "holderId" KEY, stamp bigint not null, primary key (id, kind, "businessId", "holderId")',
};

const CHANGES = 'businessId stamp id';

// Trailing columns let a list's filters and the dashboard's counts be answered from the index alone.
const INDEXES: Partial<Record<keyof typeof TABLES, Record<string, string>>> = {
  users: { business: 'businessId' },
  signIns: { user: 'userId' },
  passwordAttempts: { expiry: 'expiresAt' },
  links: { business: 'businessId' },
  products: { changes: CHANGES, name: 'businessId sortName id' },
  customers: { changes: CHANGES, name: 'businessId searchText id holderId archived', open: 'businessId openInquiry hasNextStep holderId' },
  projects: { changes: CHANGES, customer: 'customerId', status: 'businessId status holderId' },
  quotations: {
    changes: CHANGES,
    customer: 'customerId',
    created: 'businessId createdAt id',
    status: 'businessId status createdAt id holderId createdBy validUntil totalMinor',
    accepted: 'businessId acceptedAt holderId createdBy totalMinor',
    shared: 'businessId firstSentAt',
  },
  quotedProducts: { product: 'productId' },
  followUps: { changes: CHANGES, customer: 'customerId', due: 'businessId status dueAt id holderId assignedUserId' },
  activities: { business: 'businessId id', customer: 'customerId', entity: 'entityId' },
  removals: { changes: 'businessId kind stamp id' },
};

/** `types` gives the database's own names for KEY (text that sorts by its bytes) and BYTES. */
export async function createFirstSchema(database: Kysely<unknown>, types: { key: string; bytes: string }): Promise<void> {
  for (const [table, columns] of Object.entries(TABLES)) {
    const definition = columns.replaceAll('KEY', types.key).replaceAll('BYTES', types.bytes);
    await sql`create table ${sql.table(table)} (${sql.raw(definition)})`.execute(database);
  }
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const [name, columns] of Object.entries(indexes)) {
      await database.schema.createIndex(`${table}_by_${name}`).on(table).columns(columns.split(' ')).execute();
    }
  }
}
