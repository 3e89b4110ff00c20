import { Image } from '@tiptap/extension-image';
import { TableKit } from '@tiptap/extension-table';
import { EditorContent, Node, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { InputProps } from './Field';
import { RichTextToolbar } from './RichTextToolbar';

function createBlockNode(tag: string, content: string): Node {
  return Node.create({
    name: tag,
    group: 'block',
    content,
    parseHTML: () => [{ tag }],
    renderHTML: () => [tag, 0],
  });
}

// The toolbar offers no tables or figures, but an article that came from a source may have them.
const EXTENSIONS = [
  StarterKit.configure({
    link: { openOnClick: false, defaultProtocol: 'https' },
    trailingNode: false,
  }),
  Image,
  TableKit,
  createBlockNode('figure', 'block+'),
  createBlockNode('figcaption', 'inline*'),
];

export function RichTextInput({ label, value, onChange, attributes }: InputProps): ReactNode {
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: value,
    editable: !attributes.disabled,
    editorProps: {
      attributes: {
        id: attributes.id,
        role: 'textbox',
        'aria-label': label,
        'aria-multiline': 'true',
        'aria-readonly': String(attributes.disabled),
        class:
          'prose min-h-64 max-w-none p-4 font-light outline-none prose-a:text-primary prose-img:rounded-xl',
      },
    },
    onUpdate: (update) => onChange(update.editor.isEmpty ? '' : update.editor.getHTML()),
  });

  return (
    <div
      className={clsx(
        'rounded-lg border border-gray-300 -outline-offset-1 outline-primary has-[.ProseMirror-focused]:outline has-[.ProseMirror-focused]:outline-2',
        attributes.disabled && 'bg-background',
      )}
    >
      {!attributes.disabled && <RichTextToolbar editor={editor} />}
      <EditorContent editor={editor} />
    </div>
  );
}
