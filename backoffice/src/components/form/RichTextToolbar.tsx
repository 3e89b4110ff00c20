import { type ChainedCommands, type Editor, useEditorState } from '@tiptap/react';
import {
  Bold,
  Heading2,
  ImagePlus,
  Italic,
  Link,
  List,
  ListOrdered,
  TextQuote,
  Undo2,
} from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IMAGE_MEDIA_TYPES, useImageUpload } from '../../hooks/useImageUpload';
import { FileButton } from '../ui/FileButton';
import { IconButton } from '../ui/IconButton';
import { LinkDialog } from './LinkDialog';

const FORMATS = [
  { name: 'bold', icon: Bold, toggleFormat: (chain: ChainedCommands) => chain.toggleBold() },
  { name: 'italic', icon: Italic, toggleFormat: (chain: ChainedCommands) => chain.toggleItalic() },
  {
    name: 'heading',
    icon: Heading2,
    toggleFormat: (chain: ChainedCommands) => chain.toggleHeading({ level: 2 }),
  },
  {
    name: 'bulletList',
    icon: List,
    toggleFormat: (chain: ChainedCommands) => chain.toggleBulletList(),
  },
  {
    name: 'orderedList',
    icon: ListOrdered,
    toggleFormat: (chain: ChainedCommands) => chain.toggleOrderedList(),
  },
  {
    name: 'blockquote',
    icon: TextQuote,
    toggleFormat: (chain: ChainedCommands) => chain.toggleBlockquote(),
  },
] as const;

export function RichTextToolbar({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const [isEditingLink, setIsEditingLink] = useState(false);
  const activeStates = useEditorState({
    editor,
    selector: (state) => FORMATS.map(({ name }) => state.editor.isActive(name)),
  });
  const { isUploading, uploadFile } = useImageUpload((url) =>
    editor
      .chain()
      .focus()
      .insertContent([{ type: 'image', attrs: { src: url, alt: '' } }, { type: 'paragraph' }])
      .run(),
  );

  return (
    <div
      role="group"
      aria-label={t('richText.toolbar')}
      className="flex flex-wrap border-b p-1 text-secondary"
    >
      {FORMATS.map(({ name, icon, toggleFormat }, index) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`richText.${name}`)}
          aria-pressed={activeStates[index]}
          className="aria-pressed:bg-primary-fill aria-pressed:text-primary"
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => toggleFormat(editor.chain().focus()).run()}
        />
      ))}
      <IconButton icon={Link} label={t('richText.link')} onClick={() => setIsEditingLink(true)} />
      <IconButton
        icon={Undo2}
        label={t('richText.undo')}
        onClick={() => editor.chain().focus().undo().run()}
      />
      <FileButton
        icon={ImagePlus}
        accept={IMAGE_MEDIA_TYPES}
        isPending={isUploading}
        onFile={uploadFile}
        className="border-none text-secondary max-sm:px-3.5"
      >
        <span className="max-sm:sr-only">{t('richText.image')}</span>
      </FileButton>
      {isEditingLink && <LinkDialog editor={editor} onClose={() => setIsEditingLink(false)} />}
    </div>
  );
}
