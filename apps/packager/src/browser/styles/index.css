@import 'maplibre-gl/dist/maplibre-gl.css';
@import './base.css';
@import './layout.css';
@import './controls.css';
@import './lists.css';
