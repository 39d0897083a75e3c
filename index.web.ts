import "./dev";
