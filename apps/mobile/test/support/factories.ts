export { buildSearchFields, buildVisitFields } from '../../../../packages/domain/test/factories';
