import type { Migration } from '@/lib/database/migrate';

const RECORD = `id TEXT PRIMARY KEY, storeId TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
  createdBy TEXT NOT NULL, deleted INTEGER NOT NULL, version INTEGER NOT NULL`;

const EDITABLE_RECORD = `${RECORD}, fieldStamps TEXT NOT NULL`;

const STORE_TABLES = [
  `CREATE TABLE stores (${EDITABLE_RECORD},
    name TEXT NOT NULL, country TEXT NOT NULL, currency TEXT NOT NULL, vatRatePct REAL NOT NULL,
    timeZone TEXT NOT NULL, phonePrefix TEXT NOT NULL, defaultLowStock INTEGER NOT NULL,
    loyaltyEarnPer INTEGER NOT NULL, loyaltyPointValue INTEGER NOT NULL, loyaltyMinRedeem INTEGER NOT NULL,
    phone TEXT, address TEXT, taxNumber TEXT, wasRestored INTEGER NOT NULL,
    wallets TEXT NOT NULL, receiptFooter TEXT) STRICT`,
  `CREATE TABLE roles (${EDITABLE_RECORD},
    name TEXT NOT NULL, preset TEXT, permissions TEXT NOT NULL, maxDiscountPct REAL) STRICT`,
  `CREATE TABLE members (${EDITABLE_RECORD},
    userId TEXT NOT NULL, displayName TEXT NOT NULL, roleId TEXT NOT NULL, active INTEGER NOT NULL) STRICT`,
  `CREATE TABLE activity_entries (${RECORD},
    userId TEXT NOT NULL, action TEXT NOT NULL, entityType TEXT NOT NULL, entityId TEXT NOT NULL,
    summary TEXT NOT NULL, oldValue REAL, newValue REAL, note TEXT, details TEXT, at TEXT NOT NULL) STRICT`,
  'CREATE INDEX activity_entries_by_time ON activity_entries (at, userId, action)',
  `CREATE TABLE member_contacts (${RECORD}, contact TEXT NOT NULL) STRICT`,
  `CREATE TABLE invitations (${RECORD},
    displayName TEXT NOT NULL, contact TEXT NOT NULL, roleId TEXT NOT NULL, expiresAt TEXT NOT NULL) STRICT`,
  `CREATE TABLE tills (${EDITABLE_RECORD},
    name TEXT NOT NULL, receiptPrefix TEXT NOT NULL, userId TEXT NOT NULL, lastSyncedDay TEXT NOT NULL,
    retired INTEGER NOT NULL) STRICT`,
  `CREATE TABLE expenses (${EDITABLE_RECORD},
    category TEXT NOT NULL, amount INTEGER NOT NULL, currency TEXT NOT NULL, date TEXT NOT NULL, note TEXT) STRICT`,
  'CREATE INDEX expenses_by_date ON expenses (date, createdAt)',
  `CREATE TABLE drafts (
    userId TEXT NOT NULL, name TEXT NOT NULL, content TEXT, PRIMARY KEY (userId, name)) STRICT`,
];

const STOCK_TABLES = [
  `CREATE TABLE products (${EDITABLE_RECORD},
    name TEXT NOT NULL, sku TEXT, barcode TEXT, category TEXT, unit TEXT NOT NULL, salePrice INTEGER NOT NULL,
    priceCurrency TEXT NOT NULL, lowStockThreshold INTEGER, vatExempt INTEGER NOT NULL,
    tracksStock INTEGER NOT NULL, packs TEXT NOT NULL,
    archived INTEGER NOT NULL, foldedName TEXT NOT NULL, searchText TEXT NOT NULL) STRICT`,
  'CREATE INDEX products_by_name ON products (deleted, archived, foldedName, searchText)',
  'CREATE INDEX products_by_category ON products (deleted, archived, category, foldedName)',
  'CREATE INDEX products_by_barcode ON products (barcode) WHERE barcode IS NOT NULL',
  "CREATE INDEX products_with_packs ON products (id, packs) WHERE packs != '[]'",
  'CREATE INDEX products_by_sku ON products (sku) WHERE sku IS NOT NULL',
  `CREATE TABLE product_costs (${RECORD},
    productId TEXT NOT NULL, amount INTEGER NOT NULL, qty INTEGER NOT NULL, currency TEXT NOT NULL) STRICT`,
  `CREATE TABLE stock_adjustments (${RECORD},
    productId TEXT NOT NULL, delta INTEGER NOT NULL, cause TEXT NOT NULL, note TEXT) STRICT`,
  `CREATE TABLE stock_movements (
    period TEXT NOT NULL, productId TEXT NOT NULL, at TEXT NOT NULL, refId TEXT NOT NULL, reason TEXT NOT NULL,
    delta INTEGER NOT NULL, counted INTEGER,
    PRIMARY KEY (period, productId, at, refId, reason)) STRICT, WITHOUT ROWID`,
  'CREATE TABLE movement_periods (period TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
  'CREATE INDEX stock_movements_by_count ON stock_movements (productId, at, refId) WHERE counted IS NOT NULL',
  `CREATE TABLE cost_entries (
    productId TEXT NOT NULL, at TEXT NOT NULL, refId TEXT NOT NULL, isReversal INTEGER NOT NULL,
    amount INTEGER NOT NULL, qty INTEGER NOT NULL, currency TEXT NOT NULL,
    PRIMARY KEY (productId, at, refId, isReversal)) STRICT, WITHOUT ROWID`,
  `CREATE TABLE stock_counts (${RECORD},
    documentId TEXT NOT NULL, category TEXT, validatedAt TEXT NOT NULL, lines TEXT NOT NULL) STRICT`,
  'CREATE INDEX stock_counts_by_document ON stock_counts (documentId)',
  `CREATE TABLE draft_lines (
    userId TEXT NOT NULL, draftName TEXT NOT NULL, productId TEXT NOT NULL, qty INTEGER NOT NULL,
    pack TEXT,
    unitCost INTEGER NOT NULL, lineCost INTEGER NOT NULL, enteredAt TEXT NOT NULL,
    PRIMARY KEY (userId, draftName, productId)) STRICT, WITHOUT ROWID`,
  `CREATE TABLE stock_alerts (${RECORD},
    productId TEXT NOT NULL, stockQty INTEGER NOT NULL, threshold INTEGER NOT NULL, isOpen INTEGER NOT NULL) STRICT`,
  'CREATE INDEX stock_alerts_by_product ON stock_alerts (isOpen, productId)',
  'CREATE INDEX stock_alerts_by_time ON stock_alerts (createdAt)',
  `CREATE TABLE local_alerts (
    productId TEXT PRIMARY KEY, at TEXT NOT NULL, isOpen INTEGER NOT NULL,
    isAnnounced INTEGER NOT NULL) STRICT, WITHOUT ROWID`,
  'CREATE TABLE announced_alerts (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID',
];

const PURCHASING_TABLES = [
  `CREATE TABLE suppliers (${EDITABLE_RECORD},
    name TEXT NOT NULL, contact TEXT, note TEXT, archived INTEGER NOT NULL, searchText TEXT NOT NULL) STRICT`,
  `CREATE TABLE deliveries (${RECORD},
    documentId TEXT NOT NULL, supplierId TEXT NOT NULL, supplierName TEXT NOT NULL, receivedAt TEXT NOT NULL,
    businessDay TEXT NOT NULL, currency TEXT NOT NULL, total INTEGER NOT NULL, lines TEXT NOT NULL) STRICT`,
  'CREATE INDEX deliveries_by_document ON deliveries (documentId)',
  'CREATE INDEX deliveries_by_time ON deliveries (receivedAt)',
  'CREATE INDEX deliveries_by_supplier ON deliveries (supplierId, receivedAt)',
  `CREATE TABLE delivery_cancellations (${RECORD},
    reason TEXT NOT NULL, backdatedProductIds TEXT NOT NULL, delivery TEXT NOT NULL) STRICT`,
  `CREATE TABLE movement_mirrors (${RECORD}, movements TEXT NOT NULL) STRICT`,
  `CREATE TABLE cost_mirrors (${RECORD}, costs TEXT NOT NULL) STRICT`,
];

const SALES_TABLES = [
  `CREATE TABLE customers (${EDITABLE_RECORD},
    name TEXT NOT NULL, phone TEXT, note TEXT, creditLimit INTEGER,
    archived INTEGER NOT NULL, searchText TEXT NOT NULL) STRICT`,
  'CREATE INDEX customers_by_name ON customers (deleted, archived, searchText)',
  'CREATE INDEX customers_by_phone ON customers (phone) WHERE phone IS NOT NULL',
  `CREATE TABLE sales (${RECORD},
    number TEXT NOT NULL, businessDay TEXT NOT NULL, currency TEXT NOT NULL, customerId TEXT, customerName TEXT,
    cartDiscountType TEXT, cartDiscountValue REAL NOT NULL, subtotal INTEGER NOT NULL,
    discountTotal INTEGER NOT NULL, vatTotal INTEGER NOT NULL, total INTEGER NOT NULL, vatRatePct REAL NOT NULL,
    paymentMethod TEXT NOT NULL, payments TEXT, changeKept INTEGER NOT NULL,
    tendered INTEGER NOT NULL, change INTEGER NOT NULL,
    loyaltyEarnPer INTEGER NOT NULL, loyaltyPointValue INTEGER NOT NULL, pointsEarned INTEGER NOT NULL,
    pointsRedeemed INTEGER NOT NULL, receiptCounter INTEGER, lines TEXT NOT NULL) STRICT`,
  'CREATE INDEX sales_by_day ON sales (businessDay, createdAt)',
  'CREATE INDEX sales_by_cashier ON sales (createdBy, businessDay, createdAt)',
  'CREATE INDEX sales_by_customer ON sales (customerId, businessDay, createdAt) WHERE customerId IS NOT NULL',
  'CREATE INDEX sales_by_counter ON sales (receiptCounter)',
  `CREATE TABLE sale_voids (${RECORD},
    reason TEXT NOT NULL, businessDay TEXT NOT NULL, refunds TEXT NOT NULL, returns TEXT NOT NULL,
    backdatedProductIds TEXT NOT NULL, sale TEXT NOT NULL) STRICT`,
  "CREATE INDEX sale_voids_by_sale_time ON sale_voids (sale ->> 'createdAt')",
  'CREATE INDEX sale_voids_by_day ON sale_voids (businessDay)',
  `CREATE TABLE set_aside_records (${EDITABLE_RECORD},
    reason TEXT NOT NULL, decision TEXT, record TEXT NOT NULL) STRICT`,
  `CREATE TABLE daily_totals (
    businessDay TEXT NOT NULL, metric TEXT NOT NULL, dimension TEXT NOT NULL, amount INTEGER NOT NULL,
    PRIMARY KEY (businessDay, metric, dimension)) STRICT, WITHOUT ROWID`,
  `CREATE TABLE product_totals (
    period TEXT NOT NULL, productId TEXT NOT NULL, lineCount INTEGER NOT NULL, qty INTEGER NOT NULL,
    revenue INTEGER NOT NULL, vat INTEGER NOT NULL, cost INTEGER NOT NULL, costFraction INTEGER NOT NULL,
    PRIMARY KEY (period, productId)) STRICT, WITHOUT ROWID`,
];

const PAYMENT_TABLES = [
  `CREATE TABLE sale_returns (${RECORD},
    saleId TEXT NOT NULL, businessDay TEXT NOT NULL, total INTEGER NOT NULL,
    pointsDelta INTEGER NOT NULL, note TEXT, refunds TEXT NOT NULL, lines TEXT NOT NULL,
    sale TEXT NOT NULL) STRICT`,
  'CREATE INDEX sale_returns_by_sale ON sale_returns (saleId)',
  "CREATE INDEX sale_returns_by_sale_time ON sale_returns (sale ->> 'createdAt')",
  'CREATE INDEX sale_returns_by_day ON sale_returns (businessDay)',
  `CREATE TABLE refund_excesses (${EDITABLE_RECORD},
    saleId TEXT NOT NULL, number TEXT NOT NULL, businessDay TEXT NOT NULL, total INTEGER NOT NULL,
    isReviewed INTEGER NOT NULL, payments TEXT NOT NULL) STRICT`,
  `CREATE TABLE account_entries (${RECORD},
    customerId TEXT NOT NULL, customerName TEXT NOT NULL, currency TEXT NOT NULL,
    businessDay TEXT NOT NULL, debtDelta INTEGER NOT NULL, points INTEGER NOT NULL, payment TEXT,
    note TEXT) STRICT`,
  'CREATE INDEX account_entries_by_day ON account_entries (businessDay)',
  `CREATE TABLE account_reversals (${RECORD},
    reason TEXT NOT NULL, businessDay TEXT NOT NULL, entry TEXT NOT NULL) STRICT`,
  `CREATE TABLE cash_entries (${RECORD},
    shiftId TEXT NOT NULL, kind TEXT NOT NULL, amount INTEGER NOT NULL, currency TEXT NOT NULL,
    note TEXT) STRICT`,
  'CREATE INDEX cash_entries_by_shift ON cash_entries (shiftId)',
  `CREATE TABLE cash_ups (${RECORD},
    shiftId TEXT NOT NULL, openedAt TEXT NOT NULL, businessDay TEXT NOT NULL,
    receiptPrefix TEXT NOT NULL, currency TEXT NOT NULL, counted INTEGER NOT NULL, note TEXT,
    flows TEXT NOT NULL) STRICT`,
  'CREATE INDEX cash_ups_by_day ON cash_ups (businessDay, createdAt)',
  `CREATE TABLE debt_entries (
    customerId TEXT NOT NULL, at TEXT NOT NULL, refId TEXT NOT NULL, recordType TEXT NOT NULL,
    delta INTEGER NOT NULL, PRIMARY KEY (customerId, at, refId, recordType)) STRICT, WITHOUT ROWID`,
];

const SYNC_TABLES = [
  `CREATE TABLE device_state (
    installationKey TEXT, deviceId TEXT, receiptPrefix TEXT, receiptCounter INTEGER NOT NULL DEFAULT 0,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0, lastStampMs INTEGER NOT NULL DEFAULT 0,
    clockSource TEXT NOT NULL DEFAULT 'server', pushCheckpoint TEXT NOT NULL DEFAULT '',
    pullCheckpoint TEXT NOT NULL DEFAULT '', recoveryCount INTEGER NOT NULL DEFAULT 0, shift TEXT,
    lastSequence INTEGER NOT NULL DEFAULT 0) STRICT`,
  'INSERT INTO device_state DEFAULT VALUES',
  `CREATE TABLE pull_state (
    cursor TEXT NOT NULL DEFAULT '', isCatalogueReady INTEGER NOT NULL DEFAULT 0,
    historyPct INTEGER NOT NULL DEFAULT 0, heldGroups TEXT NOT NULL DEFAULT '[]',
    droppedGroups TEXT NOT NULL DEFAULT '[]', isRecovering INTEGER NOT NULL DEFAULT 0,
    firstSyncedAt TEXT, lastSyncedAt TEXT) STRICT`,
  'INSERT INTO pull_state DEFAULT VALUES',
  `CREATE TABLE outbox (
    sequence INTEGER NOT NULL PRIMARY KEY, id TEXT NOT NULL UNIQUE, kind TEXT NOT NULL, authorId TEXT NOT NULL,
    at TEXT NOT NULL, recordType TEXT NOT NULL, recordId TEXT NOT NULL, referenceId TEXT,
    isBulk INTEGER NOT NULL, state TEXT NOT NULL, refusalCount INTEGER NOT NULL, refusalReason TEXT,
    isolatedFailureCount INTEGER NOT NULL, acknowledgedVersion INTEGER, acknowledgedAt TEXT,
    data TEXT NOT NULL) STRICT`,
  'CREATE INDEX outbox_by_record ON outbox (recordId)',
  'CREATE INDEX outbox_by_state ON outbox (state, isolatedFailureCount, isBulk)',
  `CREATE TABLE balances (
    subjectId TEXT NOT NULL, ledger TEXT NOT NULL, amount INTEGER NOT NULL, countedAt TEXT,
    PRIMARY KEY (subjectId, ledger)) STRICT, WITHOUT ROWID`,
  "CREATE INDEX balances_of_debt ON balances (subjectId, amount) WHERE ledger = 'debt'",
  `CREATE TABLE server_balances (
    subjectId TEXT NOT NULL, ledger TEXT NOT NULL, amount INTEGER NOT NULL, countedAt TEXT,
    version INTEGER NOT NULL, PRIMARY KEY (subjectId, ledger)) STRICT, WITHOUT ROWID`,
  `CREATE TABLE pending_entries (
    subjectId TEXT NOT NULL, ledger TEXT NOT NULL, sequence INTEGER NOT NULL, at TEXT NOT NULL,
    delta INTEGER NOT NULL, counted INTEGER, PRIMARY KEY (subjectId, ledger, sequence)) STRICT, WITHOUT ROWID`,
  `CREATE TABLE base_records (
    type TEXT NOT NULL, id TEXT NOT NULL, record TEXT NOT NULL, PRIMARY KEY (type, id)) STRICT`,
];

export const STORE_VERSION_1: Migration = [
  ...STORE_TABLES,
  ...STOCK_TABLES,
  ...PURCHASING_TABLES,
  ...SALES_TABLES,
  ...PAYMENT_TABLES,
  ...SYNC_TABLES,
];
