import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/forms/form-layout';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { navigateBack } from '@/hooks/navigation';
import type { Form } from '@/hooks/use-form';
import { useConfirmation } from '@/providers/confirmation-provider';

type FormActionsProps<Values extends FormikValues> = {
  form: Form<Values>;
  submitLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown above the buttons. */
  notice?: ReactNode;
};

type FormContainerProps<Values extends FormikValues> = FormActionsProps<Values> & {
  title: string;
  children: ReactNode;
};

function FormActions<Values extends FormikValues>(
  props: FormActionsProps<Values> & { onCancel: () => void },
): ReactNode {
  const { form, submitLabel, cancelLabel, isDestructive, notice, onCancel } = props;
  const { t } = useTranslation();
  return (
    <>
      <FormError />
      {notice}
      <Row>
        <Button isFlexible variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        <Button
          isFlexible
          label={submitLabel ?? t('common.save')}
          isDestructive={isDestructive}
          isBusy={form.isSaving}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}

/** A form on a screen of its own. Leaving it with unsaved edits asks first. */
export function FormScreen<Values extends FormikValues>({
  title,
  children,
  ...actions
}: FormContainerProps<Values>): ReactNode {
  const { form } = actions;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();

  usePreventRemove(form.dirty && !form.isSubmitting, ({ data }) =>
    askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      cancelLabel: t('common.stay'),
      confirmLabel: t('common.leave'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  return (
    <FormikProvider value={form}>
      <Screen title={title} isScrollable footer={<FormActions {...actions} onCancel={navigateBack} />}>
        {children}
      </Screen>
    </FormikProvider>
  );
}

/** A form of one to three fields in a bottom sheet. */
export function FormSheet<Values extends FormikValues>(
  props: FormContainerProps<Values> & { onClose: () => void },
): ReactNode {
  const { title, children, onClose, ...actions } = props;
  return (
    <FormikProvider value={actions.form}>
      <Sheet title={title} onClose={onClose} footer={<FormActions {...actions} onCancel={onClose} />}>
        {children}
      </Sheet>
    </FormikProvider>
  );
}
