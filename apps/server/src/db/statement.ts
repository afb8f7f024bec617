import {
  OperationNodeTransformer,
  ValueListNode,
  ValueNode,
  type Compilable,
  type KyselyPlugin,
  type OperationNode,
  type PrimitiveValueListNode,
  type RawBuilder,
} from 'kysely';
import type { Handling } from './client';
import { prepared, type Param } from './prepared';
import type { Db } from './tables';

/** The SQL types that an input may have, and how each is read. */
interface SqlTypes {
  uuid: string;
  text: string;
  int: number;
  bool: boolean;
  bytea: Buffer;
  timestamptz: string;
  /** As text. */
  jsonb: string;
  'jsonb[]': string[];
  'uuid[]': string[];
  'int[]': number[];
  'text[]': string[];
}

export type Declared = Record<string, keyof SqlTypes>;

/** Stands for each input while the query is built. */
export type Placeholders<D extends Declared> = { [Name in keyof D]: RawBuilder<SqlTypes[D[Name]]> };

export type Inputs<D extends Declared> = {
  [Name in keyof D]: (D[Name] extends 'timestamptz' ? Date | string : SqlTypes[D[Name]]) | null;
};

/** An id, or SQL that gives one: a column, or a statement's input. */
export type SqlId = string | RawBuilder<unknown>;
export type SqlTime = Date | RawBuilder<unknown>;

/** Writes constants into the text, where the planner can match them to partial indexes. */
class ConstantInliner extends OperationNodeTransformer {
  protected override transformValue({ value }: ValueNode): ValueNode {
    return ValueNode.createImmediate(value);
  }

  protected override transformPrimitiveValueList({
    values,
  }: PrimitiveValueListNode): PrimitiveValueListNode {
    const list: OperationNode = ValueListNode.create(
      values.map((value) => ValueNode.createImmediate(value)),
    );
    return list as PrimitiveValueListNode;
  }
}

const inlineConstants: KyselyPlugin = {
  transformQuery: ({ node }) => new ConstantInliner().transformNode(node),
  transformResult: ({ result }) => Promise.resolve(result),
};

interface Query<Row> {
  withPlugin: (plugin: KyselyPlugin) => RawBuilder<Row> | Compilable<Row>;
}

/** A `prepared` query whose inputs are declared by name. It is built once, so all else is constant. */
export function statement<D extends Declared, Row>(
  declared: D,
  build: (db: Db, inputs: Placeholders<D>) => Query<Row>,
  handling?: Handling,
): (db: Db, inputs: Inputs<D>) => Promise<Row[]> {
  return prepared((param: Param<Inputs<D>>, db) => {
    const placeholders = Object.entries(declared).map(([name, type]) => [
      name,
      param(type, (inputs) => inputs[name]),
    ]);
    return build(db, Object.fromEntries(placeholders) as Placeholders<D>).withPlugin(
      inlineConstants,
    );
  }, handling);
}

/** The first row, where there must be one. */
export function only<Row>(
  [row]: Row[],
  missing = (): Error => new Error('The query gave no row'),
): Row {
  if (row === undefined) throw missing();
  return row;
}
