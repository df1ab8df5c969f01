import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { prompts } from '../phone/prompts';
import { ModalDialog } from './modal-dialog';

export function PermissionPrompt(): ReactNode {
  const [prompt] = useSnapshot(prompts);
  if (!prompt) return null;
  const { question, answers } = prompt;
  return (
    <ModalDialog
      key={question}
      label={question}
      className="prompt"
      onClose={answers[answers.length - 1].choose}
    >
      <h2>{question}</h2>
      {answers.map(({ label, choose }, index) => (
        <button key={label} className={index === 0 ? 'primary' : undefined} onClick={choose}>
          {label}
        </button>
      ))}
    </ModalDialog>
  );
}
