import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormScreen } from '@/components/forms/form-screen';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Input } from '@/components/ui/input';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { groupItems } from '@/domain/collections';
import type { Money } from '@/domain/money';
import { moneySchema } from '@/domain/schemas';
import { navigateBack } from '@/hooks/navigation';
import { useForm } from '@/hooks/use-form';
import { useNumberCodecs } from '@/hooks/use-formatter';
import { summarizeNames } from '@/lib/format';
import { showMessage } from '@/providers/messages';
import { useStoreSession } from '@/providers/store-provider';
import { runImport } from '@/services/import/run-import';

type CommonGood = { name: string; unit: string; category: string };

type GoodRowProps = {
  good: CommonGood;
  priceText: string | undefined;
  isInvalid: boolean;
  onChange: (priceText: string | undefined) => void;
};

/** A good is ticked while its `priceText` is defined. */
function GoodRow({ good, priceText, isInvalid, onChange }: GoodRowProps): ReactNode {
  const { t } = useTranslation();
  const isTicked = priceText !== undefined;
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={good.name}
        onPress={() => onChange(isTicked ? undefined : '')}
        style={styles.checkbox}
      >
        <Icon
          name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isTicked ? 'action' : 'fieldOutline'}
        />
        <Text variant={isTicked ? 'strong' : 'body'}>{good.name}</Text>
      </Touchable>
      {isTicked && (
        <View style={styles.price}>
          <Input
            label={t('imports.priceOf', { name: good.name })}
            placeholder={t('imports.pricePer', { unit: good.unit })}
            inputMode="decimal"
            autoFocus
            isInvalid={isInvalid}
            value={priceText}
            onChangeText={onChange}
          />
        </View>
      )}
    </Row>
  );
}

export function CommonGoodsScreen(): ReactNode {
  const { t } = useTranslation();
  const { context } = useStoreSession();
  const priceSchema = useNumberCodecs().money.parseWith(moneySchema);
  const goods = t('goods.groups', { returnObjects: true }).flatMap(({ category, items }) =>
    items.map((item) => ({ ...item, category })),
  );
  const getFieldName = (good: CommonGood): string => `price${goods.indexOf(good)}`;
  const form = useForm<Record<string, string | undefined>, Record<string, Money>>({
    initialValues: {},
    schema: z.record(z.string(), priceSchema),
    async onSubmit(prices) {
      const results = goods
        .map((good, row) => ({ row, fields: { ...good, salePrice: prices[getFieldName(good)] } }))
        .filter(({ fields }) => fields.salePrice !== undefined);
      await runImport(
        context,
        { kind: 'products', results, problems: [] },
        t('imports.defaultUnit'),
        async () => {},
      );
      showMessage({ text: t('imports.goodsAdded', { count: results.length }) });
      navigateBack();
    },
  });
  const invalidGoods = form.submitCount > 0 ? goods.filter((good) => getFieldName(good) in form.errors) : [];
  return (
    <FormScreen
      title={t('imports.commonGoodsTitle')}
      form={form}
      submitLabel={t('imports.addGoods', { total: Object.keys(form.values).length })}
      notice={
        invalidGoods.length > 0 && (
          <Notice
            hue="red"
            text={t('imports.checkPrices', { names: summarizeNames(invalidGoods.map(({ name }) => name)) })}
          />
        )
      }
    >
      <Text color="secondaryText">{t('imports.commonGoodsHint')}</Text>
      {[...groupItems(goods, ({ category }) => category)].map(([category, categoryGoods]) => (
        <Card key={category} title={category}>
          <Column gap="xs">
            {categoryGoods.map((good) => (
              <GoodRow
                key={good.name}
                good={good}
                priceText={form.values[getFieldName(good)]}
                isInvalid={invalidGoods.includes(good)}
                onChange={(priceText) => void form.setFieldValue(getFieldName(good), priceText)}
              />
            ))}
          </Column>
        </Card>
      ))}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
  },
  price: { width: 132 },
});
