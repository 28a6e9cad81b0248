import h5wasm, {type Dataset, type File, type Group} from 'h5wasm';

const SCRATCH_PATH = '/writing.nc';
const MAX_CHUNK_LENGTH = 250;

/** The array's type is the stored type. */
type Numbers = Int8Array | Int16Array | Int32Array | Float32Array | Float64Array;
export type Attributes = Record<string, string | Numbers>;

/** Returns `rowCount` rows of an image from `firstRow`, so that a full-disk image is never in memory at once. */
type RowGenerator = (firstRow: number, rowCount: number) => Numbers;

export interface Variable {
  /** A `RowGenerator` for an image, otherwise an array. */
  values: Numbers | RowGenerator;
  /** None for a scalar. Each dimension needs an earlier variable of its own name, which gives its length. */
  dimensions?: string[];
  attributes?: Attributes;
  deflateLevel?: number;
}

/** The bytes of a netCDF-4 file. Images are cut into deflated chunks, as NOAA's are. */
export async function writeNetcdf(attributes: Attributes, variables: Record<string, Variable>): Promise<Uint8Array> {
  const {FS} = await h5wasm.ready;
  const file = new h5wasm.File(SCRATCH_PATH, 'w', {libver: 'v108', track_order: true});
  try {
    addAttributes(file, attributes);
    for (const name of Object.keys(variables)) addVariable(file, name, variables);
  } finally {
    file.close();
  }
  const bytes = FS.readFile(SCRATCH_PATH);
  FS.unlink(SCRATCH_PATH);
  return bytes;
}

function addVariable(file: File, name: string, variables: Record<string, Variable>): void {
  const {values, dimensions = [], attributes = {}, deflateLevel = 1} = variables[name];
  const shape = dimensions.map(dimension => variables[dimension].values.length);
  const dataset = typeof values === 'function' ? createImageDataset(file, name, shape, values, deflateLevel) : file.create_dataset({name, data: values, shape, track_order: true});
  if (dimensions.includes(name)) dataset.make_scale(name);
  else dimensions.forEach((dimension, axis) => dataset.attach_scale(axis, dimension));
  addAttributes(dataset, attributes);
}

function getChunkLength(length: number): number {
  return Math.ceil(length / Math.ceil(length / MAX_CHUNK_LENGTH));
}

function createImageDataset(file: File, name: string, [height, width]: number[], generateRows: RowGenerator, deflateLevel: number): Dataset {
  const chunks = [height, width].map(getChunkLength);
  const [chunkHeight] = chunks;
  const storage = {chunks, maxshape: [height, width], compression: 'gzip' as const, compression_opts: [deflateLevel], track_order: true};
  const dataset = file.create_dataset({name, data: generateRows(0, chunkHeight), shape: [chunkHeight, width], ...storage});
  dataset.resize([height, width]);
  for (let firstRow = chunkHeight; firstRow < height; firstRow += chunkHeight) {
    const rowCount = Math.min(chunkHeight, height - firstRow);
    dataset.write_slice([[firstRow, firstRow + rowCount]], generateRows(firstRow, rowCount));
  }
  return dataset;
}

function addAttributes(owner: Group | Dataset, attributes: Attributes): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (typeof value === 'string') owner.create_attribute(name, value, [], `S${value.length}`);
    else owner.create_attribute(name, value);
  }
}
