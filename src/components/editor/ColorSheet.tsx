import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { Sheet } from '@/components/common/Sheet';
import { Swatch } from '@/components/common/Swatch';
import { TextField } from '@/components/common/TextField';
import { SCREEN_PADDING } from '@/components/common/theme';
import { colorFormSchema } from '@/utils/recipes/colorForm';
import type { LayerColor } from '@/utils/recipes/recipe';
import { getFieldError, parseValue } from '@/utils/text/parseValue';

import { ColorSuggestions } from './ColorSuggestions';
import { DEFAULT_SWATCH, SwatchPalette } from './SwatchPalette';

type ColorSheetProps = {
  /** `undefined` for a new color. */
  color: LayerColor | undefined;
  onSave: (color: LayerColor) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function ColorSheet({ color, onSave, onRemove, onClose }: ColorSheetProps): ReactNode {
  const [form, setForm] = useState({
    name: color?.name ?? '',
    swatch: color?.swatch ?? DEFAULT_SWATCH,
  });
  const [showsErrors, setShowsErrors] = useState(false);
  const validSwatch = parseValue(colorFormSchema.entries.swatch, form.swatch);

  function getError(field: keyof typeof form): string | undefined {
    return showsErrors ? getFieldError(colorFormSchema.entries[field], form[field]) : undefined;
  }

  function saveColor(): void {
    const validForm = parseValue(colorFormSchema, form);
    if (validForm) onSave({ ...validForm, parts: color?.parts ?? 1 });
    else setShowsErrors(true);
  }

  /** Like every other field of the editor, a typed name is kept without a further tap. */
  function closeSheet(): void {
    if (form.name.trim() === '') onClose();
    else saveColor();
  }

  return (
    <Sheet title={color ? 'Edit color' : 'New color'} onClose={closeSheet}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <TextField
          label="Color name or code"
          autoCorrect={false}
          value={form.name}
          error={getError('name')}
          onChangeText={(name) => setForm({ ...form, name })}
        />
        <View style={styles.swatchRow}>
          <View style={styles.hexField}>
            <TextField
              label="Swatch (hex code)"
              autoCapitalize="characters"
              autoCorrect={false}
              value={form.swatch}
              error={getError('swatch')}
              onChangeText={(swatch) => setForm({ ...form, swatch })}
            />
          </View>
          <Swatch colors={validSwatch ? [{ swatch: validSwatch }] : []} size={54} />
        </View>
        <ColorSuggestions
          query={form.name}
          onSelect={({ name, swatch }) => setForm({ name, swatch })}
        />
        <SwatchPalette value={validSwatch} onChange={(swatch) => setForm({ ...form, swatch })} />
      </ScrollView>
      <ScreenFooter>
        <Columns>
          {color && <Button variant="secondary" label="Remove color" onPress={onRemove} />}
          <Button label="Save color" onPress={saveColor} />
        </Columns>
      </ScreenFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  swatchRow: { flexDirection: 'row', gap: 12 },
  hexField: { flex: 1 },
});
