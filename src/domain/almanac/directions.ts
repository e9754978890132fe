export type CardinalDirection = 'N' | 'E' | 'S' | 'W';

export type Direction = CardinalDirection | 'NE' | 'SE' | 'SW' | 'NW' | 'center';
