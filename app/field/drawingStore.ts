import {DRAWING_COLORS} from '@skyperch/app/theme/drawingColors';
import type {Drawing} from '@skyperch/domain/drawing';
import {createStore, type StoreApi} from 'zustand';

export type DrawingTool = Drawing['type'] | 'pan';
export type StrokeType = Exclude<Drawing['type'], 'text'>;

export interface DrawingState {
  tool: DrawingTool;
  color: string;
  drawings: Drawing[];
  /** Earlier values of `drawings`, oldest first. */
  undoStack: Drawing[][];
  selectTool: (tool: DrawingTool) => void;
  selectColor: (color: string) => void;
  addDrawing: (drawing: Omit<Drawing, 'id'>) => void;
  clearDrawings: () => void;
  undoChange: () => void;
}

export function createDrawingStore(): StoreApi<DrawingState> {
  let nextId = 1;

  return createStore<DrawingState>((set, get) => {
    function replaceDrawings(drawings: Drawing[]): void {
      set(state => ({drawings, undoStack: [...state.undoStack, state.drawings]}));
    }

    return {
      tool: 'free',
      color: DRAWING_COLORS.Yellow,
      drawings: [],
      undoStack: [],
      selectTool: tool => set({tool}),
      selectColor: color => set({color}),
      addDrawing: drawing => replaceDrawings([...get().drawings, {...drawing, id: `drawing-${nextId++}`}]),
      clearDrawings: () => replaceDrawings([]),
      undoChange: () => set(({undoStack}) => ({drawings: undoStack.at(-1) ?? [], undoStack: undoStack.slice(0, -1)})),
    };
  });
}
