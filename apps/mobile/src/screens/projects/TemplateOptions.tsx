import { BASIC_LAYERS } from '@offline-mapper/core/model/layer-template.ts';
import {
  PROJECT_TEMPLATES,
  type ProjectTemplateId,
} from '@offline-mapper/core/model/project-templates/catalog.ts';
import type { ProjectTemplate } from '@offline-mapper/core/model/project-templates/template.ts';
import Building from 'lucide-react-native/icons/building-2';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplets from 'lucide-react-native/icons/droplets';
import House from 'lucide-react-native/icons/house';
import Leaf from 'lucide-react-native/icons/leaf';
import Mountain from 'lucide-react-native/icons/mountain';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Wheat from 'lucide-react-native/icons/wheat';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useSheets } from '../../state/app-context.ts';
import { Card } from '../../ui/Card.tsx';
import { ColorKey, ColorKeyList } from '../../ui/ColorKey.tsx';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACE } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';

export type TemplateOption = ProjectTemplate<ProjectTemplateId | 'blank'>;

export const BLANK_TEMPLATE: TemplateOption = {
  id: 'blank',
  name: 'Blank',
  description: 'Just a name and notes',
  layers: BASIC_LAYERS,
};

const TEMPLATE_ICONS: Record<TemplateOption['id'], IconComponent> = {
  blank: Shapes,
  'electrical-energy': Zap,
  agriculture: Wheat,
  'geology-and-geodesy': Mountain,
  'housing-and-utilities': House,
  'environmental-protection': ShieldCheck,
  'water-and-land': Droplets,
  ecology: Leaf,
  'incident-management': Siren,
  'urban-management': Building,
};

interface TemplateOptionsProps {
  selectedTemplate: TemplateOption;
  onSelect: (template: TemplateOption) => void;
}

interface TemplateCardProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  template: TemplateOption;
  trailingIcon?: IconComponent;
}

function TemplateCard({ template, trailingIcon, ...touchableProps }: TemplateCardProps): ReactNode {
  const colors = useColors();
  const isChecked = touchableProps['aria-checked'] === true;
  return (
    <Touchable {...touchableProps}>
      <Card style={isChecked && { borderColor: colors.text }}>
        <ListRow
          title={template.name}
          subtitle={template.description}
          leading={<IconDisc icon={TEMPLATE_ICONS[template.id]} />}
          trailing={
            trailingIcon && (
              <Icon icon={trailingIcon} color={isChecked ? 'text' : 'textSecondary'} />
            )
          }
        />
        <View style={styles.layers}>
          <ColorKeyList>
            {template.layers.map(({ name, color }) => (
              <ColorKey key={name} color={color} label={name} />
            ))}
          </ColorKeyList>
        </View>
      </Card>
    </Touchable>
  );
}

function TemplateSheet({ selectedTemplate, onSelect }: TemplateOptionsProps): ReactNode {
  const { hideSheet } = useSheets();
  return (
    <Sheet title="Template" subtitle="You can change every layer and field later.">
      <View role="radiogroup" aria-label="Template" style={styles.list}>
        {[BLANK_TEMPLATE, ...PROJECT_TEMPLATES].map((template) => (
          <TemplateCard
            key={template.id}
            template={template}
            role="radio"
            aria-checked={template === selectedTemplate}
            trailingIcon={template === selectedTemplate ? CircleCheck : undefined}
            onPress={() => {
              onSelect(template);
              hideSheet();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Shows the selected template, and opens the list of all of them. */
export function TemplateOptions(props: TemplateOptionsProps): ReactNode {
  const { showSheet } = useSheets();
  return (
    <TemplateCard
      template={props.selectedTemplate}
      trailingIcon={ChevronRight}
      onPress={() => showSheet(<TemplateSheet {...props} />)}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  layers: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
