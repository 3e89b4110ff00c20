import type { Editor } from '@tiptap/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createArticleRecordBody } from '../../api/generated/requestSchemas';
import { useApiForm } from '../../hooks/useApiForm';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { Field } from './Field';
import { Form, SubmitButton } from './Form';
import { TextInput } from './textInputs';

const linkSchema = createArticleRecordBody.pick({ url: true });

function applyLink(editor: Editor, href: string): void {
  const chain = editor.chain().focus().extendMarkRange('link');
  if (editor.state.selection.empty && !editor.isActive('link')) {
    chain
      .insertContent({ type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] })
      .run();
  } else {
    chain.setLink({ href }).run();
  }
}

export function LinkDialog({
  editor,
  onClose,
}: {
  editor: Editor;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: linkSchema,
    defaultValues: { url: editor.getAttributes('link').href ?? '' },
    sendValues: async ({ url }) => applyLink(editor, url),
    onSuccess: onClose,
  });

  function removeLink(): void {
    editor.chain().focus().unsetLink().run();
    onClose();
  }

  return (
    // React bubbles events through a portal, which would also submit the article's form.
    <div onSubmit={(event) => event.stopPropagation()}>
      <Dialog title={t('richText.link')} onClose={onClose}>
        <Form form={form}>
          <Field
            name="url"
            label={t('richText.linkUrl')}
            input={TextInput}
            type="url"
            placeholder="https://"
          />
          <DialogActions>
            {editor.isActive('link') && (
              <Button variant="dangerOutline" onClick={removeLink}>
                {t('common.remove')}
              </Button>
            )}
            <Button onClick={onClose}>{t('common.cancel')}</Button>
            <SubmitButton>{t('richText.applyLink')}</SubmitButton>
          </DialogActions>
        </Form>
      </Dialog>
    </div>
  );
}
