import type { Darkroom, LibraryPhoto } from '@milestones/test/stand-ins/photo-library';
import { useEffect, useState, type ReactNode } from 'react';
import './photos.css';

export function LibraryPicture({ darkroom, photo }: { darkroom: Darkroom; photo: LibraryPhoto }): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => void darkroom.uri(photo).then(setUri), [darkroom, photo]);
  return <img className="library-picture" src={uri} alt={photo.name} title={photo.name} loading="lazy" />;
}
