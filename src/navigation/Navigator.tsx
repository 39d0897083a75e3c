import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState, useRoute } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, type ReactElement, type ReactNode } from "react";
import type { Routes, Tabs } from "../routes";
import { AboutScreen } from "../screens/About";
import { FocusScreen } from "../screens/Focus";
import { PaletteScreen } from "../screens/Palette";
import { PatternEditorScreen } from "../screens/PatternEditor";
import { PatternsScreen } from "../screens/Patterns";
import { SearchScreen } from "../screens/Search";
import { SequencerScreen } from "../screens/Sequencer";
import { SettingsScreen } from "../screens/Settings";
import { ShapeEditorScreen } from "../screens/ShapeEditor";
import { SongsScreen } from "../screens/Songs";
import { TunerScreen } from "../screens/Tuner";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<Tabs>();
const Stack = createNativeStackNavigator<Routes>();

/** The tabs all show the one open song, so hidden ones are unmounted rather than redrawn on each edit. */
function WhileSelected({ children }: { readonly children: ReactElement }): ReactNode {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key) && children;
}

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WhileSelected>{children}</WhileSelected>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="palette" component={PaletteScreen} />
      <Tab.Screen name="sequencer" component={SequencerScreen} />
      <Tab.Screen name="patterns" component={PatternsScreen} />
      <Tab.Screen name="songs" component={SongsScreen} />
    </Tab.Navigator>
  );
}

export const Navigator = memo(function Navigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ShapeEditor" component={ShapeEditorScreen} />
      {/* A strum from the edge must not swipe the screen away. */}
      <Stack.Screen
        name="Focus"
        component={FocusScreen}
        options={{ gestureEnabled: false, animation: "fade" }}
      />
      <Stack.Screen name="PatternEditor" component={PatternEditorScreen} />
      <Stack.Screen name="Tuner" component={TunerScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
});
