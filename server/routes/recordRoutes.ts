import { timelineAnswerSchema } from '../../domain/answers';
import { customerSchema, productSchema, projectSchema, quotationSchema } from '../../domain/records';
import { customerCreate, customerPatch } from '../../domain/requests/customerRequests';
import { customerQuery, productQuery, projectQuery, quotationQuery } from '../../domain/requests/listQueries';
import { productCreate, productPatch } from '../../domain/requests/productRequests';
import { projectCreate, projectPatch } from '../../domain/requests/projectRequests';
import { quotationCreate, quotationPatch, reviseRequest, shareRequest } from '../../domain/requests/quotationRequests';
import type { Endpoints } from '../http/Endpoints';
import { customerFilter, productFilter, projectFilter, quotationFilter } from '../repositories/recordFilters';
import { createCustomer, deleteCustomer, editCustomer, readTimeline } from '../services/customers';
import { createProduct, deleteProduct, editProduct } from '../services/products';
import { createProject, deleteProject, editProject } from '../services/projects';
import { createQuotation, deleteDraft, reviseQuotation } from '../services/quotationDrafts';
import { editQuotation, shareQuotation } from '../services/quotationProgress';
import { writeAnswer } from './answerSchemas';
import { resourceRoutes } from './resourceRoutes';

export function recordRoutes(api: Endpoints): void {
  resourceRoutes(api, {
    kind: 'customers',
    record: customerSchema,
    list: [customerQuery, customerFilter],
    create: [customerCreate, createCustomer],
    patch: [customerPatch, editCustomer],
    remove: deleteCustomer,
  });
  api.read({ route: 'GET /customers/:id/timeline', summary: 'Read a customer’s history', answer: timelineAnswerSchema }, (scope, { id }) =>
    readTimeline(scope, id)
  );

  resourceRoutes(api, {
    kind: 'projects',
    record: projectSchema,
    list: [projectQuery, projectFilter],
    create: [projectCreate, createProject],
    patch: [projectPatch, editProject],
    remove: deleteProject,
  });

  resourceRoutes(api, {
    kind: 'products',
    record: productSchema,
    ownerWrites: true,
    list: [productQuery, productFilter],
    create: [productCreate, createProduct],
    patch: [productPatch, editProduct],
    remove: deleteProduct,
  });

  resourceRoutes(api, {
    kind: 'quotations',
    record: quotationSchema,
    list: [quotationQuery, quotationFilter],
    create: [quotationCreate, createQuotation],
    patch: [quotationPatch, editQuotation],
    remove: deleteDraft,
  });
  const answer = writeAnswer(quotationSchema);
  api.write(
    { route: 'POST /quotations/:id/share', summary: 'Mark a quotation shared', body: shareRequest, answer },
    (scope, { id, body }) => shareQuotation(scope, id, body)
  );
  api.write(
    { route: 'POST /quotations/:id/revise', summary: 'Copy a quotation to a new version', body: reviseRequest, answer },
    (scope, { id, body }) => reviseQuotation(scope, id, body.id)
  );
}
