import {StrokeSurface} from '@skyperch/app/components/draw/StrokeSurface';
import {TextTool} from '@skyperch/app/components/draw/TextTool';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

/** The input of the selected tool. The pan and text tools leave the map's own gestures working. */
export function DrawSurface(): ReactNode {
  const tool = useStore(useRuntime().field.drawingStore, state => state.tool);
  if (tool === 'pan') return null;
  return tool === 'text' ? <TextTool /> : <StrokeSurface type={tool} />;
}
