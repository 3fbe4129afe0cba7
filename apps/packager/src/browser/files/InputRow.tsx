import { formatCount, formatNumber, formatPercent } from '@offline-mapper/mobile/text/numbers.ts';
import { CircleHelp, FileX, Image, Layers, LoaderCircle, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { InputDescription, InputState } from '../../window/protocol.ts';
import { formatExtent, formatLength } from '../text.ts';
import { GEOMETRY_ICONS, Tile } from '../ui/Tile.tsx';
import type { SessionActions } from '../use-session.ts';
import { QUESTION_TITLES, QuestionDialog } from './QuestionDialog.tsx';

function describeLayers(layers: InputDescription['layers']): string {
  const [layer] = layers;
  if (layer && layers.length === 1) return formatCount(layer.featureCount, layer.geometryType);
  const featureCount = layers.reduce((count, other) => count + other.featureCount, 0);
  return `${formatCount(featureCount, 'feature')} in ${formatCount(layers.length, 'layer')}`;
}

function listCaptions({ bounds, imagery, layers }: InputDescription): string[] {
  const extent = formatExtent(bounds);
  const isSinglePoint = bounds[0] === bounds[2] && bounds[1] === bounds[3];
  if (imagery === null) return [describeLayers(layers) + (isSinglePoint ? '' : ` · ${extent}`)];
  const { resolutionM, width, height, crsName } = imagery;
  return [
    `${extent} · ${formatLength(resolutionM)} per pixel`,
    `${formatNumber(width)} × ${formatNumber(height)} pixels`,
    crsName,
    ...(layers.length > 0 ? [describeLayers(layers)] : []),
  ];
}

function renderTile(input: InputState): ReactNode {
  switch (input.status) {
    case 'reading':
      return <Tile icon={LoaderCircle} tone="busy" />;
    case 'question':
      return <Tile icon={CircleHelp} tone="warning" />;
    case 'failed':
      return <Tile icon={FileX} tone="danger" />;
    case 'ready': {
      const [layer, ...otherLayers] = input.layers;
      if (input.imagery || !layer) return <Tile icon={Image} />;
      return <Tile icon={otherLayers.length > 0 ? Layers : GEOMETRY_ICONS[layer.geometryType]} />;
    }
  }
}

export function InputRow({
  input,
  actions,
}: {
  input: InputState;
  actions: SessionActions;
}): ReactNode {
  const [isAnswering, setIsAnswering] = useState(false);
  const { id, name } = input;
  return (
    <li className="row input-row">
      {renderTile(input)}
      <div className="row-text">
        <strong>{name}</strong>
        {input.status === 'reading' && (
          <span className="caption">
            Reading… {input.fraction > 0 && formatPercent(input.fraction)}
          </span>
        )}
        {input.status === 'failed' && (
          <span role="alert" className="caption danger-text">
            {input.message}
          </span>
        )}
        {input.status === 'question' && (
          <>
            <span className="caption warning-text">{QUESTION_TITLES[input.question.kind]}</span>
            <button
              type="button"
              className="chip primary"
              aria-label={`Answer for ${name}`}
              onClick={() => setIsAnswering(true)}
            >
              Answer
            </button>
          </>
        )}
        {input.status === 'ready' && (
          <>
            {listCaptions(input).map((caption) => (
              <span key={caption} className="caption">
                {caption}
              </span>
            ))}
            {input.notices.map((notice) => (
              <span key={notice} className="caption warning-text">
                {notice}
              </span>
            ))}
            {input.hasAnswers && (
              <button
                type="button"
                className="chip"
                onClick={() => actions.answerQuestion(id, null)}
              >
                Change my answer
              </button>
            )}
          </>
        )}
      </div>
      <button
        type="button"
        className="icon-button"
        aria-label={`Remove ${name}`}
        onClick={() => actions.removeInput(id)}
      >
        <X size={20} />
      </button>
      {isAnswering && input.status === 'question' && (
        <QuestionDialog
          fileName={name}
          question={input.question}
          isForImagery={input.isForImagery}
          onAnswer={(answers) => {
            setIsAnswering(false);
            actions.answerQuestion(id, answers);
          }}
          onClose={() => setIsAnswering(false)}
        />
      )}
    </li>
  );
}
