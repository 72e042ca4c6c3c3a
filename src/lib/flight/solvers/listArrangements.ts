import { isAbove } from '../../units/rounding';
import type { LoadedStation } from '../../weightBalance/loadedStations';
import type { LoadMove } from '../../weightBalance/loadMoves';
import { sumMoments, type MomentSum } from '../../weightBalance/moments';

export const MAX_MOVE_COUNT = 3;

interface SearchNode {
  /** In the order of the stations. */
  weightsKg: number[];
  moves: LoadMove[];
}

export interface Arrangement {
  moves: LoadMove[];
  /** What the moves add to the moments. */
  change: MomentSum;
}

/** Seats only exchange their occupants, an empty seat included. A hold can also join another. */
function listNextNodes(stations: LoadedStation[], { weightsKg, moves }: SearchNode): SearchNode[] {
  const nextNodes: SearchNode[] = [];
  stations.forEach((from, fromIndex) => {
    stations.forEach((to, toIndex) => {
      const fromKg = weightsKg[fromIndex] ?? 0;
      const toKg = weightsKg[toIndex] ?? 0;
      const addNode = (kind: LoadMove['kind'], nextFromKg: number, nextToKg: number) => {
        const nextWeightsKg = weightsKg.slice();
        nextWeightsKg[fromIndex] = nextFromKg;
        nextWeightsKg[toIndex] = nextToKg;
        const move = { kind, fromStationId: from.stationId, toStationId: to.stationId };
        nextNodes.push({ weightsKg: nextWeightsKg, moves: moves.concat(move) });
      };
      if (fromKg > toKg) {
        addNode('swap', toKg, fromKg);
      }
      if (from.kind === 'hold' && from !== to && fromKg > 0 && toKg > 0) {
        addNode('move', 0, fromKg + toKg);
      }
    });
  });
  return nextNodes;
}

function isWithinStationLimits(stations: LoadedStation[], { weightsKg }: SearchNode): boolean {
  return stations.every(
    ({ maxWeightKg }, index) => !isAbove(weightsKg[index] ?? 0, maxWeightKg ?? Infinity),
  );
}

function createArrangement(stations: LoadedStation[], node: SearchNode): Arrangement {
  const weightChanges = stations.map(({ weightKg, armLongM, armLatM }, index) => ({
    weightKg: (node.weightsKg[index] ?? 0) - weightKg,
    armLongM,
    armLatM,
  }));
  return { moves: node.moves, change: sumMoments(weightChanges) };
}

/**
 * Returns each distinct arrangement of the loads on stations that overloads none of them and takes
 * at most MAX_MOVE_COUNT moves. The search is breadth-first, so each has its shortest sequence.
 */
export function listArrangements(stations: LoadedStation[]): Arrangement[] {
  const startNode: SearchNode = { weightsKg: stations.map(station => station.weightKg), moves: [] };
  const nodesByWeights = new Map([[startNode.weightsKg.join(), startNode]]);
  // Map.forEach also visits the entries that are added while it runs.
  nodesByWeights.forEach(node => {
    if (node.moves.length === MAX_MOVE_COUNT) {
      return;
    }
    for (const nextNode of listNextNodes(stations, node)) {
      const key = nextNode.weightsKg.join();
      if (!nodesByWeights.has(key)) {
        nodesByWeights.set(key, nextNode);
      }
    }
  });
  return Array.from(nodesByWeights.values())
    .filter(node => isWithinStationLimits(stations, node))
    .map(node => createArrangement(stations, node));
}
