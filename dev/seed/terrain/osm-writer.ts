import { deflateSync } from 'node:zlib';
import type {
  OsmElement,
  OsmNode,
  OsmRelation,
  OsmWay,
} from '@pinecap/server/modules/terrain/import/osm/osm-reader.ts';
import { PbfWriter } from 'pbf';

// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF specification.

type DataElement = OsmNode | OsmWay | OsmRelation;
type StringIndexer = (text: string) => number;

const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };

/** Encodes a whole PBF file. `elements` may be in any order of types. */
export function encodeOsmFile(elements: DataElement[]): Buffer {
  return Buffer.concat([encodeOsmHeader(), encodeOsmBlock(elements)]);
}

export function encodeOsmHeader(): Buffer {
  const header = new PbfWriter();
  header.writeStringField(4, 'OsmSchema-V0.6');
  return encodeBlob('OSMHeader', header.finish());
}

export function encodeOsmBlock(elements: OsmElement[]): Buffer {
  const indexByString = new Map([['', 0]]);
  const getIndex: StringIndexer = (text) => {
    if (!indexByString.has(text)) indexByString.set(text, indexByString.size);
    return indexByString.get(text)!;
  };

  const block = new PbfWriter();
  const writeMessage = (field: number, writeFields: () => void) =>
    block.writeMessage(field, writeFields, null);
  for (const type of ['node', 'way', 'relation'] as const) {
    writeMessage(2, () => {
      for (const element of elements) {
        if (element.type === type)
          writeMessage(GROUP_FIELDS[type], () => writeElement(block, element, getIndex));
      }
    });
  }
  writeMessage(1, () => indexByString.forEach((_index, text) => block.writeStringField(1, text)));
  return encodeBlob('OSMData', block.finish());
}

function writeElement(writer: PbfWriter, element: DataElement, getIndex: StringIndexer): void {
  const tags = Object.entries(element.tags ?? {});
  writer.writePackedVarint(
    2,
    tags.map(([key]) => getIndex(key)),
  );
  writer.writePackedVarint(
    3,
    tags.map(([, value = '']) => getIndex(value)),
  );
  if (element.type === 'node') {
    writer.writeSVarintField(1, element.id);
    writer.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
    writer.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
  } else if (element.type === 'way') {
    writer.writeVarintField(1, element.id);
    writer.writePackedSVarint(8, encodeDeltas(element.refs));
  } else {
    writer.writeVarintField(1, element.id);
    writer.writePackedVarint(
      8,
      element.members.map(({ role }) => getIndex(role)),
    );
    writer.writePackedSVarint(9, encodeDeltas(element.members.map(({ ref }) => ref)));
    writer.writePackedVarint(
      10,
      element.members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
    );
  }
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlob(type: string, data: Uint8Array): Buffer {
  const blob = new PbfWriter();
  blob.writeVarintField(2, data.length);
  blob.writeBytesField(3, deflateSync(data, { level: 1 }));
  const blobBytes = blob.finish();

  const header = new PbfWriter();
  header.writeStringField(1, type);
  header.writeVarintField(3, blobBytes.length);
  const headerBytes = header.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(headerBytes.length);
  return Buffer.concat([headerLength, headerBytes, blobBytes]);
}
