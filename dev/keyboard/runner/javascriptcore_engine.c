#include <JavaScriptCore/JavaScript.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#include "engine.h"

static JSGlobalContextRef context;
static JSObjectRef event_handler;

/* The caller frees the result. */
static char *copy_text(JSValueRef value) {
  JSStringRef string = JSValueToStringCopy(context, value, NULL);
  size_t capacity = JSStringGetMaximumUTF8CStringSize(string);
  char *text = malloc(capacity);
  JSStringGetUTF8CString(string, text, capacity);
  JSStringRelease(string);
  return text;
}

static void check_exception(JSValueRef exception) {
  if (!exception) return;
  fprintf(stderr, "script error: %s\n", copy_text(exception));
  exit(1);
}

static JSValueRef read_resource(JSContextRef context, JSObjectRef function, JSObjectRef receiver,
                                size_t argument_count, const JSValueRef arguments[],
                                JSValueRef *exception) {
  char *name = copy_text(arguments[0]);
  size_t length;
  void *bytes = map_resource(name, &length);
  free(name);
  if (!bytes) return JSValueMakeNull(context);
  return JSObjectMakeArrayBufferWithBytesNoCopy(context, bytes, length, NULL, NULL, exception);
}

void load_script(const char *source) {
  /* iOS allows no JIT outside a web view. */
  setenv("JSC_useJIT", "0", 1);
  context = JSGlobalContextCreate(NULL);
  JSObjectRef global = JSContextGetGlobalObject(context);
  JSStringRef name = JSStringCreateWithUTF8CString("orbquillReadResource");
  JSObjectRef function = JSObjectMakeFunctionWithCallback(context, name, read_resource);
  JSObjectSetProperty(context, global, name, function, kJSPropertyAttributeNone, NULL);

  JSValueRef exception = NULL;
  JSEvaluateScript(context, JSStringCreateWithUTF8CString(source), NULL, NULL, 1, &exception);
  check_exception(exception);
  JSStringRef handler_name = JSStringCreateWithUTF8CString("orbquillHandleEvent");
  JSValueRef handler = JSObjectGetProperty(context, global, handler_name, NULL);
  event_handler = JSValueToObject(context, handler, NULL);
}

size_t handle_event(const char *event_json) {
  JSStringRef string = JSStringCreateWithUTF8CString(event_json);
  JSValueRef argument = JSValueMakeString(context, string);
  JSStringRelease(string);
  JSValueRef exception = NULL;
  JSValueRef result = JSObjectCallAsFunction(context, event_handler, NULL, 1, &argument, &exception);
  check_exception(exception);
  char *output_json = copy_text(result);
  size_t length = strlen(output_json);
  free(output_json);
  return length;
}
