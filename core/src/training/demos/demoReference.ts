/** What the figure holds or pulls. The animation decides where it is held and where a cable or band is anchored. */
export type DemoImplement =
  | 'none'
  | 'barbell'
  | 'ez_bar'
  | 'trap_bar'
  | 'smith_bar'
  | 'landmine'
  | 'dowel'
  | 'dumbbell'
  | 'dumbbells'
  | 'kettlebell'
  | 'kettlebells'
  | 'plate'
  | 'medicine_ball'
  | 'sandbag'
  | 'cable'
  | 'band'
  | 'straps'
  | 'machine';

/** Selects an animation and adapts it to one exercise. */
export interface DemoReference {
  /** The kebab-case id of an animation in core/data/demos. */
  id: string;
  /** A singular `dumbbell` or `kettlebell` is held in both hands, unless the demo is one-armed. */
  implement: DemoImplement;
  /** One arm works and holds the implement; the other rests. */
  singleArm?: boolean;
  /** One leg works; the other rests. */
  singleLeg?: boolean;
  /** The arms take turns. */
  alternating?: boolean;
  /** Hand spacing, relative to the animation's own. */
  grip?: 'close' | 'wide';
  /** Spacing of planted feet, relative to the animation's own. */
  stance?: 'narrow' | 'wide';
  /** The figure eases into the last pose and stays there, in place of repeating the movement. */
  isHeld?: boolean;
}
