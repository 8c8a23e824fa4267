export { writeDinov2Graph as default } from './dinov2-graph.ts';
