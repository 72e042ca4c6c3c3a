/** The format of the files in assets/map, which scripts/mapData writes. */

/** Tile content by getTileKey. An empty tile has no entry. */
export type TileContents = Record<string, string>;

export function getTileKey(column: number, row: number): string {
  return `${column}/${row}`;
}

/**
 * Replaces the command letter of a land segment that is a tile edge or the cut at the 180° meridian.
 * The land fill reads it as "l" and the coastline as "m", so one string serves both.
 */
export const CUT_COMMAND = '|';

/**
 * One level of detail. A tile is relative SVG path data that starts from its north-west corner, in
 * units of 1/extent of its side.
 */
export interface GeometryLevel {
  /** The level is drawn from this view zoom up to the minZoom of the next level. */
  minZoom: number;
  /** The world is 2^tileZoom tiles wide. */
  tileZoom: number;
  extent: number;
  land: TileContents;
  lakes: TileContents;
  borders: TileContents;
}

export const LANDMARK_KINDS = ['town', 'airport', 'airstrip', 'heliport'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/** Landmark positions are integers on a world of this size: steps of 4.8 m at the equator. */
export const LANDMARK_WORLD_EXTENT = 2 ** 23;
export const LANDMARK_POSITION_RADIX = 36;
export const LANDMARK_FIELD_SEPARATOR = '|';
export const LANDMARK_FIELD_COUNT = 4;

/**
 * The landmarks that appear at minZoom and stay at every higher zoom. A tile is a flat list of fields,
 * most important landmark first: x and y from its north-west corner, index in LANDMARK_KINDS, and name.
 * Names are percent-encoded, since one non-ASCII character makes Hermes store a tile as UTF-16.
 */
export interface LandmarkLevel {
  minZoom: number;
  tileZoom: number;
  tiles: TileContents;
}

/** Both lists are in ascending order of minZoom. */
export interface MapData {
  geometryLevels: GeometryLevel[];
  landmarkLevels: LandmarkLevel[];
}
