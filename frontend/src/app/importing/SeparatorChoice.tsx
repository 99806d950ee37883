import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Panel from '../../components/Panel';
import RadioGroup from '../../components/RadioGroup';
import Words from '../../components/Words';
import type { Layout } from '../../logic/importing/paste/layout';
import {
  BRACKETS,
  COLON,
  DASH,
  MIXED,
  QUESTION_MARK,
  SCRIPT_CHANGE,
  SPACES,
} from '../../logic/importing/paste/separators';

type Props = {
  /** The user's choice, or null to let the app choose. */
  chosen: Layout | null;
  /** What the cards on show were read with. */
  used: Layout | null;
  onChange: (layout: Layout | null) => void;
};

const AUTOMATIC = 'Automatic';
const pairs = (separator: string): Layout => ({ kind: 'pairs', separator });
const LAYOUTS = new Map<string, Layout>([
  ['Tab', pairs('\t')],
  ['Dash', pairs(DASH)],
  ['Colon', pairs(COLON)],
  ['Comma', pairs(',')],
  ['Semicolon', pairs(';')],
  ['Several spaces', pairs(SPACES)],
  ['Question mark', pairs(QUESTION_MARK)],
  ['Mixed', pairs(MIXED)],
  ['Brackets', pairs(BRACKETS)],
  ['Change of alphabet', pairs(SCRIPT_CHANGE)],
  ['Line break', { kind: 'lines' }],
  ['Questions and answers', { kind: 'quiz' }],
  ['Table', { kind: 'table' }],
]);
const OPTIONS = [AUTOMATIC, ...LAYOUTS.keys()].map((name) => ({ value: name, label: name }));

function nameOf(layout: Layout): string {
  const separatorOf = (one: Layout): string => (one.kind === 'pairs' ? one.separator : '');
  const named = [...LAYOUTS].find(
    ([, one]) => one.kind === layout.kind && separatorOf(one) === separatorOf(layout),
  );
  return named?.[0] ?? `“${separatorOf(layout).trim()}”`;
}

export default function SeparatorChoice({ chosen, used, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  return (
    <Panel>
      <Words>Separator: {used ? nameOf(used) : 'none found'}</Words>
      {open && (
        <>
          <RadioGroup
            inline
            label="Between front and back"
            options={OPTIONS}
            value={chosen ? nameOf(chosen) : AUTOMATIC}
            onChange={(name) => {
              setTyped('');
              onChange(LAYOUTS.get(name) ?? null);
            }}
          />
          <Field
            label="Another separator"
            value={typed}
            maxLength={20}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={(separator) => {
              setTyped(separator);
              onChange(separator ? pairs(separator) : null);
            }}
          />
        </>
      )}
      <Button kind="quiet" title={open ? 'Done' : 'Change separator'} onPress={() => setOpen(!open)} />
    </Panel>
  );
}
