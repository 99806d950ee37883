import { useState, type ReactElement } from 'react';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import Panel from '../../components/Panel';
import RadioGroup from '../../components/RadioGroup';
import Words from '../../components/Words';
import { columnsOf, withColumn, type MappedTable } from '../../logic/importing/table/columns';

type Props = { value: MappedTable; onChange: (value: MappedTable) => void };

const LABEL_CHARACTERS = 40;

export default function ColumnChoice({ value: { table, mapping }, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const options = columnsOf(table).map(({ index, name, cells }) => ({
    value: index,
    label: name?.slice(0, LABEL_CHARACTERS) ?? `Column ${index + 1}`,
    detail: cells.find(Boolean)?.replace(/\s+/g, ' ').slice(0, LABEL_CHARACTERS),
  }));
  const labelOf = (column: number | null): string =>
    options.find(({ value }) => value === column)?.label ?? 'none';
  const examples = options.filter(({ value }) => value !== mapping.front && value !== mapping.back);

  if (!open) {
    return (
      <Panel>
        <Words>
          Front: {labelOf(mapping.front)}
          {'\n'}Back: {labelOf(mapping.back)}
          {examples.length > 0 && `\nExample: ${labelOf(mapping.example)}`}
        </Words>
        <Button kind="quiet" title="Change columns" onPress={() => setOpen(true)} />
      </Panel>
    );
  }
  return (
    <Panel>
      <Checkbox
        label="The first row names the columns"
        checked={table.firstRowIsHeader}
        onChange={(firstRowIsHeader) => onChange({ table: { ...table, firstRowIsHeader }, mapping })}
      />
      {(['front', 'back'] as const).map((side) => (
        <RadioGroup
          key={side}
          label={side === 'front' ? 'Front' : 'Back'}
          options={options}
          value={mapping[side]}
          onChange={(column) => onChange({ table, mapping: withColumn(mapping, side, column) })}
        />
      ))}
      {examples.length > 0 && (
        <RadioGroup<number | null>
          label="Example"
          options={[{ value: null, label: 'None' }, ...examples]}
          value={mapping.example}
          onChange={(example) => onChange({ table, mapping: { ...mapping, example } })}
        />
      )}
      <Button kind="quiet" title="Done" onPress={() => setOpen(false)} />
    </Panel>
  );
}
