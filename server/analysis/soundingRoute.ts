import {soundingSchema, type Sounding, type SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {latLonQuerySchema, type LatLon} from '@skyperch/domain/geo/coordinates';
import {roundTo} from '@skyperch/domain/numbers';
import {liftParcel} from '@skyperch/domain/thermodynamics/parcel';
import {getWindDirection, getWindSpeed} from '@skyperch/domain/thermodynamics/wind';
import {instantSchema, type Clock} from '@skyperch/domain/time';
import {KNOTS_PER_METER_PER_SECOND} from '@skyperch/domain/units';
import {getForecastTimes, requireModelTime, requireProfiles} from '@skyperch/server/analysis/modelQueries';
import type {Forecast, ModelReader} from '@skyperch/server/grids/model/modelReader';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';

async function readLevels(forecast: Forecast, position: LatLon): Promise<SoundingLevel[]> {
  const [profile] = await requireProfiles(forecast, [position], ['height', 'temperature', 'dewpoint', 'wind-east', 'wind-north']);
  const [ground, ...levelsAloft] = profile.map((level): SoundingLevel => {
    const wind = {u: level['wind-east'], v: level['wind-north']};
    return {
      pressure: roundTo(level.pressure, 1),
      height: roundTo(level.height, 0),
      temperature: roundTo(level.temperature, 2),
      dewpoint: roundTo(level.dewpoint, 2),
      windDirection: roundTo(getWindDirection(wind), 1),
      windSpeed: roundTo(getWindSpeed(wind) * KNOTS_PER_METER_PER_SECOND, 1),
    };
  });
  // Over steep terrain, interpolated height and pressure can disagree on whether the lowest level is above ground.
  return [ground, ...levelsAloft.filter(level => level.height > ground.height && level.pressure < ground.pressure)];
}

async function readSounding(forecast: Forecast, position: LatLon): Promise<Sounding> {
  const levels = await readLevels(forecast, position);
  const {cape, cin} = liftParcel(levels, levels[0]);
  return {...position, ...getForecastTimes(forecast), cape: Math.round(cape), cin: Math.round(cin), levels};
}

export function addSoundingRoute(api: Api, model: ModelReader, clock: Clock): void {
  const querystring = latLonQuerySchema.extend({time: instantSchema.optional()});
  const schema = {summary: 'The model’s profile above a point, with CAPE and CIN (Pro)', querystring, response: {200: soundingSchema}};

  api.get('/sounding', {schema, onRequest: requirePro}, ({query: {time, ...position}}) =>
    model.readForecast(requireModelTime(time, clock), forecast => readSounding(forecast, position)),
  );
}
