import {IconButton} from '@skyperch/app/components/content/IconButton';
import {IconRadio} from '@skyperch/app/components/content/IconRadio';
import {Box, Centered, Column, Row, Tappable, type IconName} from '@skyperch/app/components/core';
import {BoldSmallText} from '@skyperch/app/components/text';
import {DoneButton} from '@skyperch/app/components/viewer/DoneButton';
import type {DrawingTool} from '@skyperch/app/field/drawingStore';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {DRAWING_COLORS} from '@skyperch/app/theme/drawingColors';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

const TOOLS: Record<DrawingTool, {label: string; icon: IconName; hint: string}> = {
  free: {label: 'Freehand', icon: 'brush-outline', hint: 'Drag to draw'},
  line: {label: 'Line', icon: 'remove-outline', hint: 'Drag from one end to the other'},
  arrow: {label: 'Arrow', icon: 'arrow-forward-outline', hint: 'Drag from the tail to the tip'},
  text: {label: 'Text', icon: 'text-outline', hint: 'Tap where the text goes'},
  pan: {label: 'Move the map', icon: 'hand-left-outline', hint: 'Drag or pinch to move the map'},
};

function ToolButton({tool}: {tool: DrawingTool}): ReactNode {
  const {tool: selectedTool, selectTool} = useStore(useRuntime().field.drawingStore);
  const {label, icon} = TOOLS[tool];
  const handlePress = (): void => selectTool(tool);
  return <IconRadio icon={icon} label={label} isChecked={tool === selectedTool} onPress={handlePress} />;
}

function ColorButton({name, color}: {name: string; color: string}): ReactNode {
  const {color: selectedColor, selectColor} = useStore(useRuntime().field.drawingStore);
  const isSelected = color === selectedColor;
  const handlePress = (): void => selectColor(color);
  return (
    <Tappable role="radio" aria-checked={isSelected} aria-label={name} onPress={handlePress} alignItems="center" radius="pill">
      <Centered width={34} height={34} radius="pill" borderWidth={2} borderColor={isSelected ? 'text' : 'clear'}>
        <Box width={24} height={24} radius="pill" style={{backgroundColor: color}} />
      </Centered>
    </Tappable>
  );
}

/** Two rows on a phone held upright, and one where they fit side by side. */
export function DrawToolbar(): ReactNode {
  const {tool, drawings, undoStack, undoChange, clearDrawings} = useStore(useRuntime().field.drawingStore);
  const hasUsedTool = drawings.some(drawing => drawing.type === tool);
  return (
    <Column role="group" aria-label="Drawing tools" p={4} radius="sheet" {...FLOATING_SURFACE}>
      {!hasUsedTool && (
        <BoldSmallText role="status" color="text.secondary" align="center" pt={4}>
          {TOOLS[tool].hint}
        </BoldSmallText>
      )}
      <Row flexWrap="wrap" gap={4}>
        <Row flexGrow={1}>
          <Row role="radiogroup" aria-label="Color" mr="auto">
            {Object.entries(DRAWING_COLORS).map(([name, color]) => (
              <ColorButton key={name} name={name} color={color} />
            ))}
          </Row>
          <IconButton icon="arrow-undo-outline" size={22} label="Undo" disabled={undoStack.length === 0} onPress={undoChange} />
          <IconButton icon="trash-outline" size={22} label="Clear drawings" disabled={drawings.length === 0} onPress={clearDrawings} />
        </Row>
        <Row flexGrow={1}>
          <Row role="radiogroup" aria-label="Tool" mr="auto">
            {(Object.keys(TOOLS) as DrawingTool[]).map(name => (
              <ToolButton key={name} tool={name} />
            ))}
          </Row>
          <DoneButton />
        </Row>
      </Row>
    </Column>
  );
}
