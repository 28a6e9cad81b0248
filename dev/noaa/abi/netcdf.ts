import h5wasm, {type Dataset, type File, type Group} from 'h5wasm';

const SCRATCH_PATH = '/writing.nc';
const LARGEST_CHUNK_SIDE = 250;

/** The array's type is the stored type. */
export type Numbers = Int8Array | Int16Array | Int32Array | Float32Array | Float64Array;
export type Attributes = Record<string, string | Numbers>;

export interface Variable {
  values: Numbers;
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
  const storage = shape.length > 1 && {chunks: shape.map(chunkSide), compression: 'gzip' as const, compression_opts: [deflateLevel]};
  const dataset = file.create_dataset({name, data: values, shape, track_order: true, ...storage});
  if (dimensions.includes(name)) dataset.make_scale(name);
  else dimensions.forEach((dimension, axis) => dataset.attach_scale(axis, dimension));
  addAttributes(dataset, attributes);
}

function chunkSide(length: number): number {
  return Math.ceil(length / Math.ceil(length / LARGEST_CHUNK_SIDE));
}

function addAttributes(owner: Group | Dataset, attributes: Attributes): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (typeof value === 'string') owner.create_attribute(name, value, [], `S${value.length}`);
    else owner.create_attribute(name, value);
  }
}
