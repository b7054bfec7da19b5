// Receives 10 frames from the NDI source at argv[1] and describes the last one as JSON.
#include <cstddef>

#include <Processing.NDI.Lib.h>

#include <cstdio>

int main(int, char** argv) {
  constexpr int FRAME_COUNT = 10;
  constexpr int TIMEOUT_MS = 1000;
  NDIlib_initialize();
  NDIlib_recv_create_v3_t settings;
  settings.source_to_connect_to.p_url_address = argv[1];
  // The runtime's own conversion to RGB is inexact.
  settings.color_format = NDIlib_recv_color_format_UYVY_BGRA;
  NDIlib_recv_instance_t receiver = NDIlib_recv_create_v3(&settings);

  NDIlib_video_frame_v2_t frame;
  for (int frameCount = 0; frameCount < FRAME_COUNT;) {
    if (NDIlib_recv_capture_v2(receiver, &frame, nullptr, nullptr, TIMEOUT_MS) == NDIlib_frame_type_video &&
        ++frameCount < FRAME_COUNT) {
      NDIlib_recv_free_video_v2(receiver, &frame);
    }
  }

  std::printf(R"({"width":%d,"height":%d,"fps":%d,"yuv":[)", frame.xres, frame.yres, frame.frame_rate_N / frame.frame_rate_D);
  for (int index = 0; index < 4; index++) {
    const int x = frame.xres * (index % 2 * 2 + 1) / 4;
    const int y = frame.yres * (index / 2 * 2 + 1) / 4;
    const uint8_t* uyvy = frame.p_data + y * frame.line_stride_in_bytes + x * 2;
    std::printf("%s[%d,%d,%d]", index == 0 ? "" : ",", uyvy[1], uyvy[0], uyvy[2]);
  }
  std::printf("]}\n");
  std::fflush(stdout);
  // Stays connected until the test ends, so that the sender counts it.
  std::getchar();
}
