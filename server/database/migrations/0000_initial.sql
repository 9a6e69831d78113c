CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"contact" text NOT NULL,
	"scope" text NOT NULL,
	"language" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"resend_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_devices" (
	"user_id" uuid NOT NULL,
	"key_hash" text NOT NULL,
	CONSTRAINT "known_devices_user_id_key_hash_pk" PRIMARY KEY("user_id","key_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"last_seen_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "token_pairs" (
	"session_token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"issued_at" timestamp(3) with time zone NOT NULL,
	"first_used_at" timestamp(3) with time zone,
	"superseded_at" timestamp(3) with time zone,
	CONSTRAINT "token_pairs_refresh_token_hash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"recovery_code_hash" text,
	"is_two_factor_enabled" boolean DEFAULT true NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_contact_unique" UNIQUE("contact")
);
--> statement-breakpoint
CREATE TABLE "cash_entries" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"shift_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"note" text,
	CONSTRAINT "cash_entries_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "cash_ups" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"shift_id" uuid NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"business_day" date NOT NULL,
	"receipt_prefix" text NOT NULL,
	"currency" text NOT NULL,
	"counted" bigint NOT NULL,
	"note" text,
	"flows" json NOT NULL,
	CONSTRAINT "cash_ups_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "account_entries" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"customer_id" uuid NOT NULL,
	"customer_name" text NOT NULL,
	"currency" text NOT NULL,
	"business_day" date NOT NULL,
	"debt_delta" bigint NOT NULL,
	"points" bigint NOT NULL,
	"payment" json,
	"note" text,
	CONSTRAINT "account_entries_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "account_reversals" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"reason" text NOT NULL,
	"business_day" date NOT NULL,
	"entry" json NOT NULL,
	CONSTRAINT "account_reversals_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"category" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"note" text,
	CONSTRAINT "expenses_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "expenses_amount_range" CHECK ("expenses"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "cost_mirrors" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"costs" json NOT NULL,
	CONSTRAINT "cost_mirrors_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"document_id" uuid NOT NULL,
	"supplier_id" uuid NOT NULL,
	"supplier_name" text NOT NULL,
	"received_at" timestamp(3) with time zone NOT NULL,
	"business_day" date NOT NULL,
	"currency" text NOT NULL,
	"total" bigint NOT NULL,
	"lines" json NOT NULL,
	CONSTRAINT "deliveries_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "delivery_cancellations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"reason" text NOT NULL,
	"backdated_product_ids" uuid[] NOT NULL,
	"delivery" json NOT NULL,
	CONSTRAINT "delivery_cancellations_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "movement_mirrors" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"movements" json NOT NULL,
	CONSTRAINT "movement_mirrors_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"name" text NOT NULL,
	"contact" text,
	"note" text,
	"archived" boolean NOT NULL,
	CONSTRAINT "suppliers_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"note" text,
	"credit_limit" bigint,
	"archived" boolean NOT NULL,
	CONSTRAINT "customers_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "refund_excesses" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"sale_id" uuid NOT NULL,
	"number" text NOT NULL,
	"business_day" date NOT NULL,
	"total" bigint NOT NULL,
	"is_reviewed" boolean NOT NULL,
	"payments" json NOT NULL,
	CONSTRAINT "refund_excesses_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "sale_returns" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"sale_id" uuid NOT NULL,
	"business_day" date NOT NULL,
	"total" bigint NOT NULL,
	"points_delta" bigint NOT NULL,
	"note" text,
	"refunds" json NOT NULL,
	"lines" json NOT NULL,
	"sale" json NOT NULL,
	CONSTRAINT "sale_returns_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "sale_voids" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"reason" text NOT NULL,
	"business_day" date NOT NULL,
	"refunds" json NOT NULL,
	"returns" json NOT NULL,
	"backdated_product_ids" uuid[] NOT NULL,
	"sale" json NOT NULL,
	CONSTRAINT "sale_voids_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"origin_device_id" uuid,
	"number" text NOT NULL,
	"business_day" date NOT NULL,
	"currency" text NOT NULL,
	"customer_id" uuid,
	"customer_name" text,
	"lines" json NOT NULL,
	"cart_discount_type" text,
	"cart_discount_value" numeric NOT NULL,
	"subtotal" bigint NOT NULL,
	"discount_total" bigint NOT NULL,
	"vat_total" bigint NOT NULL,
	"total" bigint NOT NULL,
	"vat_rate_pct" numeric NOT NULL,
	"payment_method" text NOT NULL,
	"payments" json,
	"change_kept" bigint NOT NULL,
	"tendered" bigint NOT NULL,
	"change" bigint NOT NULL,
	"loyalty_earn_per" bigint NOT NULL,
	"loyalty_point_value" bigint NOT NULL,
	"points_earned" bigint NOT NULL,
	"points_redeemed" bigint NOT NULL,
	CONSTRAINT "sales_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "sales_total_adds_up" CHECK ("sales"."total" = "sales"."subtotal" - "sales"."discount_total"),
	CONSTRAINT "sales_vat_range" CHECK ("sales"."vat_total" BETWEEN 0 AND "sales"."total")
);
--> statement-breakpoint
CREATE TABLE "set_aside_records" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"reason" text NOT NULL,
	"decision" text,
	"record" json NOT NULL,
	CONSTRAINT "set_aside_records_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "product_costs" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"qty" bigint NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "product_costs_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "product_costs_range" CHECK ("product_costs"."amount" >= 0 AND "product_costs"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	"sku" text,
	"barcode" text,
	"category" text,
	"unit" text NOT NULL,
	"sale_price" bigint NOT NULL,
	"price_currency" text NOT NULL,
	"low_stock_threshold" integer,
	"vat_exempt" boolean NOT NULL,
	"tracks_stock" boolean NOT NULL,
	"packs" json NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "products_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "products_sale_price_range" CHECK ("products"."sale_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_adjustments" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"delta" bigint NOT NULL,
	"cause" text NOT NULL,
	"note" text,
	CONSTRAINT "stock_adjustments_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_alerts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"stock_qty" bigint NOT NULL,
	"threshold" bigint NOT NULL,
	"is_open" boolean NOT NULL,
	CONSTRAINT "stock_alerts_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_counts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"document_id" uuid NOT NULL,
	"category" text,
	"validated_at" timestamp(3) with time zone NOT NULL,
	"lines" json NOT NULL,
	CONSTRAINT "stock_counts_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"store_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"ref_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"delta" bigint NOT NULL,
	"counted" bigint,
	CONSTRAINT "stock_movements_store_id_product_id_at_ref_id_reason_pk" PRIMARY KEY("store_id","product_id","at","ref_id","reason")
);
--> statement-breakpoint
CREATE TABLE "activity_entries" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"action" text NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"old_value" numeric,
	"new_value" numeric,
	"note" text,
	"details" json,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "activity_entries_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_stores" (
	"store_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"user_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"role_id" uuid NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "members_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "roles" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"name" text NOT NULL,
	"preset" text,
	"permissions" text[] NOT NULL,
	"max_discount_pct" numeric,
	CONSTRAINT "roles_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "session_devices" (
	"store_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"push_token" text,
	CONSTRAINT "session_devices_store_id_session_id_pk" PRIMARY KEY("store_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"vat_rate_pct" numeric NOT NULL,
	"time_zone" text NOT NULL,
	"phone_prefix" text NOT NULL,
	"default_low_stock" integer NOT NULL,
	"loyalty_earn_per" bigint NOT NULL,
	"loyalty_point_value" bigint NOT NULL,
	"loyalty_min_redeem" integer NOT NULL,
	"phone" text,
	"address" text,
	"tax_number" text,
	"was_restored" boolean NOT NULL,
	"wallets" json NOT NULL,
	"receipt_footer" text,
	CONSTRAINT "stores_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "stores_vat_rate_range" CHECK ("stores"."vat_rate_pct" BETWEEN 0 AND 30)
);
--> statement-breakpoint
CREATE TABLE "tills" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"field_stamps" json NOT NULL,
	"name" text NOT NULL,
	"receipt_prefix" text NOT NULL,
	"user_id" uuid NOT NULL,
	"last_synced_day" date NOT NULL,
	"retired" boolean NOT NULL,
	CONSTRAINT "tills_store_id_id_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "tills_store_id_receipt_prefix_unique" UNIQUE("store_id","receipt_prefix")
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"status" smallint NOT NULL,
	CONSTRAINT "applied_changes_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"store_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"ledger" text NOT NULL,
	"amount" bigint NOT NULL,
	"counted_at" timestamp(3) with time zone,
	"version" bigint NOT NULL,
	CONSTRAINT "balances_store_id_subject_id_ledger_pk" PRIMARY KEY("store_id","subject_id","ledger")
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"store_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"nonce" bigint NOT NULL,
	CONSTRAINT "checkpoints_store_id_version_pk" PRIMARY KEY("store_id","version")
);
--> statement-breakpoint
CREATE TABLE "store_counters" (
	"store_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"nonce" bigint DEFAULT 0 NOT NULL,
	"type_versions" json DEFAULT '{}'::json NOT NULL,
	"last_stamp_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitation_codes" (
	"store_id" uuid NOT NULL,
	"invitation_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	CONSTRAINT "invitation_codes_store_id_invitation_id_pk" PRIMARY KEY("store_id","invitation_id"),
	CONSTRAINT "invitation_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"display_name" text NOT NULL,
	"contact" text NOT NULL,
	"role_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invitations_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "member_contacts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"deleted" boolean NOT NULL,
	"version" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"contact" text NOT NULL,
	CONSTRAINT "member_contacts_store_id_id_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
ALTER TABLE "known_devices" ADD CONSTRAINT "known_devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "token_pairs" ADD CONSTRAINT "token_pairs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_store_id_role_id_roles_store_id_id_fk" FOREIGN KEY ("store_id","role_id") REFERENCES "public"."roles"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_devices" ADD CONSTRAINT "session_devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempt_counters_by_expiry" ON "attempt_counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "challenges_by_expiry" ON "challenges" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "token_pairs_by_session" ON "token_pairs" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "cash_entries_by_version" ON "cash_entries" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "cash_ups_by_version" ON "cash_ups" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "account_entries_by_version" ON "account_entries" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "account_reversals_by_version" ON "account_reversals" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "expenses_by_version" ON "expenses" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "cost_mirrors_by_version" ON "cost_mirrors" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "deliveries_by_version" ON "deliveries" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "deliveries_by_supplier" ON "deliveries" USING btree ("store_id","supplier_id");--> statement-breakpoint
CREATE INDEX "delivery_cancellations_by_version" ON "delivery_cancellations" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "movement_mirrors_by_version" ON "movement_mirrors" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "suppliers_by_version" ON "suppliers" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "customers_by_version" ON "customers" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "refund_excesses_by_version" ON "refund_excesses" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "sale_returns_by_version" ON "sale_returns" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "sale_returns_by_sale" ON "sale_returns" USING btree ("store_id","sale_id");--> statement-breakpoint
CREATE INDEX "sale_voids_by_version" ON "sale_voids" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "sales_by_version" ON "sales" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "set_aside_records_by_version" ON "set_aside_records" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "product_costs_by_version" ON "product_costs" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "products_by_version" ON "products" USING btree ("store_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "products_by_name" ON "products" USING btree ("store_id","folded_name") WHERE NOT "products"."deleted";--> statement-breakpoint
CREATE INDEX "stock_adjustments_by_version" ON "stock_adjustments" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "stock_alerts_by_version" ON "stock_alerts" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "stock_alerts_by_product" ON "stock_alerts" USING btree ("store_id","is_open","product_id");--> statement-breakpoint
CREATE INDEX "stock_counts_by_version" ON "stock_counts" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "activity_entries_by_version" ON "activity_entries" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "members_by_version" ON "members" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "members_by_user" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "roles_by_version" ON "roles" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "session_devices_by_session" ON "session_devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "stores_by_version" ON "stores" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "tills_by_version" ON "tills" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "applied_changes_by_device" ON "applied_changes" USING btree ("store_id","device_id","version");--> statement-breakpoint
CREATE INDEX "balances_by_version" ON "balances" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "invitations_by_version" ON "invitations" USING btree ("store_id","version");--> statement-breakpoint
CREATE INDEX "member_contacts_by_version" ON "member_contacts" USING btree ("store_id","version");