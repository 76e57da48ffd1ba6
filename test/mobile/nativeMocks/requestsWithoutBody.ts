// axios's XHR adapter, which phones use, sends no Content-Type without a body. Its Node adapter sends a form type, which the API refuses.
require('axios').defaults.transformRequest.push((data, headers) => {
  if (data === undefined) headers.setContentType(false);
  return data;
});
